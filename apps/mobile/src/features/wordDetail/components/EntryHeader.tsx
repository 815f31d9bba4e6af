import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgeBand } from '../../../api/types';
import { Tag, Text } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { getMatchKey } from '../../../text/termKeys';
import { formatHeadword } from '../../../text/wordText';
import { spacing } from '../../../theme';
import type { DisplayedWord } from '../displayedWord';
import { getHiddenGender } from '../grammar';
import { Headword } from './Headword';

const AGE_BANDS_WITH_IPA: AgeBand[] = ['teen14_17', 'adult'];

export function EntryHeader({ word: { entry, sourceType } }: { word: DisplayedWord }) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const { ageBand } = useActiveProfile();
  const { term, lemma, lang } = entry;
  const gender = getHiddenGender(entry);
  const isInflected = !entry.correctedTerm && getMatchKey(term, lang) !== getMatchKey(lemma, lang);

  return (
    <Headword text={formatHeadword(entry)} language={lang}>
      <View style={styles.details}>
        <Tag label={t(`common:partsOfSpeech.${entry.partOfSpeech}`)} />
        {gender && <Tag label={t(`common:genders.${gender}`)} tone="neutral" />}
        {entry.ipa && AGE_BANDS_WITH_IPA.includes(ageBand) && (
          <Text variant="secondary" color="textSecondary">{`/${entry.ipa}/`}</Text>
        )}
        {isInflected && (
          <Text variant="secondary" color="textSecondary" style={styles.form}>
            {t(sourceType === 'scan' ? 'pageForm' : 'lookedUpForm', { term })}
          </Text>
        )}
      </View>
    </Headword>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  form: { flexShrink: 1 },
});
