import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  showErrorSnackbar,
  StateView,
  Text,
} from '../../../components';
import { useProfileScope } from '../../../stores/activeProfile';
import { clearRecentLookups, listRecentRecords, useLocalSources } from '../../../stores/lookups';
import type { Language } from '../../../text/types';
import { formatHeadword, getShortMeaning } from '../../../text/wordText';
import { spacing } from '../../../theme';

/** A row names its language when that differs from `currentLanguage`. */
export function RecentLookupList({ currentLanguage }: { currentLanguage: Language }) {
  const { t } = useTranslation(['lookup', 'common']);
  const navigation = useNavigation();
  const scope = useProfileScope();
  const sources = useLocalSources();
  if (!sources) return null;

  const records = listRecentRecords(sources.records, sources.audience);
  if (records.length === 0) {
    return (
      <StateView illustration="openBook" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {t('recent.title')}
        </Text>
        <Button
          label={t('recent.clear')}
          variant="text"
          isCompact
          onPress={() => clearRecentLookups(scope).catch(showErrorSnackbar)}
        />
      </View>
      <ListGroup>
        {records.map(({ key, payload: entry, selection }) => (
          <ListRow
            key={key}
            title={formatHeadword(entry)}
            language={entry.lang}
            subtitle={getShortMeaning(entry)}
            value={entry.lang === currentLanguage ? undefined : t(`common:languages.${entry.lang}`)}
            onPress={() => navigation.navigate('WordDetail', { selection })}
            trailing={
              sources.wordIndex.findByEntry(entry).length > 0 && (
                <View accessible role="img" aria-label={t('recent.saved')}>
                  <Icon name="bookmark" size={18} color="primary" />
                </View>
              )
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
});
