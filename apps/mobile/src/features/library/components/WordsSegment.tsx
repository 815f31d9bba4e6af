import { ScrollView, StyleSheet } from 'react-native';

import { ReadOnlyBanner, useTabBarInset } from '../../../components';
import { useSavedWords } from '../../../stores/savedWords';
import { spacing } from '../../../theme';
import { NoWordsState } from './NoWordsState';
import { WordList } from './WordList';

export function WordsSegment() {
  const words = useSavedWords();
  const paddingBottom = useTabBarInset();
  if (words.length > 0) return <WordList words={words} />;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ReadOnlyBanner />
      <NoWordsState />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
