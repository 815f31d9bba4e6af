import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Icon,
  IconButton,
  ReadOnlyBanner,
  Text,
  TextField,
  useAnnouncement,
} from '../../../components';
import { spacing } from '../../../theme';
import type { WordSearch } from '../hooks/useWordSearch';
import { DueCard } from './DueCard';
import { FilterPanel } from './FilterPanel';
import { SyncBanner } from './SyncBanner';

function ResultCount({ search }: { search: WordSearch }) {
  const { t } = useTranslation('library');
  const label = t('search.resultCount', { count: search.matchingWords.length });
  useAnnouncement(label);
  return (
    <View style={styles.resultCount}>
      <Text aria-live="polite" variant="secondary" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Button isCompact variant="text" label={t('filters.clear')} onPress={search.resetSearch} />
    </View>
  );
}

export function WordListHeader({ search, wordCount }: { search: WordSearch; wordCount: number }) {
  const { t } = useTranslation('library');
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { query, hasFilters, matchingWords } = search;
  const hasQuery = query !== '';

  return (
    <View style={styles.header}>
      {/* Hidden during a search, so that the results fit above the keyboard. */}
      {!hasQuery && (
        <>
          <ReadOnlyBanner />
          <SyncBanner />
          <DueCard />
        </>
      )}
      <TextField
        isLabelHidden
        label={t('search.label')}
        placeholder={t('search.placeholder', { count: wordCount })}
        value={query}
        onChangeText={search.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" size={20} color="textSecondary" />}
        trailing={
          <View style={styles.fieldButtons}>
            {hasQuery && (
              <IconButton
                icon="close-circle"
                label={t('search.clear')}
                color="textSecondary"
                onPress={() => search.setQuery('')}
              />
            )}
            <IconButton
              icon={hasFilters ? 'options' : 'options-outline'}
              label={t('filters.toggle')}
              aria-expanded={isPanelOpen}
              variant={isPanelOpen || hasFilters ? 'tonal' : 'plain'}
              size={38}
              onPress={() => setIsPanelOpen(!isPanelOpen)}
            />
          </View>
        }
      />
      {isPanelOpen && <FilterPanel filters={search.filters} onChange={search.setFilters} />}
      {(hasQuery || hasFilters) && matchingWords.length > 0 && <ResultCount search={search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  fieldButtons: { flexDirection: 'row' },
  resultCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
