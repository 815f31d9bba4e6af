import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, StateView, useTabBarInset } from '../../../components';
import type { SavedWord } from '../../../stores/savedWords';
import { spacing } from '../../../theme';
import { useWordSearch } from '../hooks/useWordSearch';
import { WordListHeader } from './WordListHeader';
import { WordRow } from './WordRow';

// By default the list keeps its first row in place, which would push a new word out of view.
const SCROLL_ANCHORING = { disabled: true };

function renderRow({ item }: ListRenderItemInfo<SavedWord>) {
  return <WordRow word={item} />;
}

function getWordId(word: SavedWord): string {
  return word.id;
}

export function WordList({ words }: { words: readonly SavedWord[] }) {
  const { t } = useTranslation('library');
  const search = useWordSearch(words);
  const paddingBottom = useTabBarInset();
  return (
    <FlashList
      data={search.matchingWords}
      renderItem={renderRow}
      keyExtractor={getWordId}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom }}
      ListHeaderComponent={<WordListHeader search={search} wordCount={words.length} />}
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <StateView
            isAlert
            illustration="notFound"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          >
            <Button variant="tonal" label={t('filters.clear')} onPress={search.resetSearch} />
          </StateView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ noMatch: { paddingHorizontal: spacing.gutter } });
