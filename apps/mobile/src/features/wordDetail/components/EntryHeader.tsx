import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag, Text } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { getMatchKey } from '../../../text/termKeys';
import { formatHeadword, formatIpa, getHiddenGender } from '../../../text/wordText';
import { spacing } from '../../../theme';
import type { DisplayedWord } from '../displayedWord';
import { Headword } from './Headword';

export function EntryHeader({ word: { entry, sourceType } }: { word: DisplayedWord }) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const ipa = formatIpa(entry, useActiveProfile().ageBand);
  const { term, lemma, lang } = entry;
  const gender = getHiddenGender(entry);
  const isInflected = !entry.correctedTerm && getMatchKey(term, lang) !== getMatchKey(lemma, lang);

  return (
    <Headword text={formatHeadword(entry)} language={lang}>
      <View style={styles.details}>
        <Tag label={t(`common:partsOfSpeech.${entry.partOfSpeech}`)} />
        {gender && <Tag label={t(`common:genders.${gender}`)} tone="neutral" />}
        {ipa && (
          <Text variant="secondary" color="textSecondary">
            {ipa}
          </Text>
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
