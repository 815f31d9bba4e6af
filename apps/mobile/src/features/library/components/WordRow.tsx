import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, IconButton, Tag, Text, Touchable } from '../../../components';
import {
  estimateWordWidth,
  formatHeadword,
  getShortMeaning,
  useDeleteWord,
  WordThumbnail,
} from '../../../components/words';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { ReviewState, SavedWord } from '../../../stores/savedWords';
import { spacing, type Tone } from '../../../theme';
import { SwipeToDelete } from './SwipeToDelete';

const STATE_TONES: Record<ReviewState, Tone> = {
  new: 'primary',
  learning: 'warning',
  known: 'success',
};

const FONT_SIZE = 17;
const LONG_WORD_FONT_SIZE = 14;
/** The gutters, the thumbnail and the Practise button. */
const RESERVED_WIDTH = 172;
const TAG_WIDTH = 84;
const MIN_LABEL_WIDTH = 100;

/** A long word, a narrow window or large text moves the tag under the meaning. */
function useRowLayout(headword: string): { isTagInline: boolean; fontSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - RESERVED_WIDTH;
  const wordWidth = estimateWordWidth(headword, FONT_SIZE);
  return {
    isTagInline: (Math.max(wordWidth, MIN_LABEL_WIDTH) + TAG_WIDTH) * fontScale <= availableWidth,
    fontSize: wordWidth <= availableWidth ? FONT_SIZE : LONG_WORD_FONT_SIZE,
  };
}

export function WordRow({ word }: { word: SavedWord }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  const deleteWord = useDeleteWord();
  const headword = formatHeadword(word);
  const { isTagInline, fontSize } = useRowLayout(headword);
  const tag = <Tag label={t(`states.${word.reviewState}`)} tone={STATE_TONES[word.reviewState]} />;

  return (
    <SwipeToDelete itemId={word.id} isEnabled={!isReadOnly} onDelete={() => deleteWord(word)}>
      <Card style={styles.card}>
        <Touchable
          accessibilityActions={
            isReadOnly ? [] : [{ name: 'delete', label: t('row.delete', { word: headword }) }]
          }
          onAccessibilityAction={() => deleteWord(word)}
          onPress={() => navigation.navigate('WordDetail', { savedWordId: word.id })}
          style={styles.word}
        >
          <WordThumbnail word={word} />
          <View style={styles.labels}>
            <Text weight="semibold" language={word.lang} style={{ fontSize }}>
              {headword}
            </Text>
            <Text
              variant="secondary"
              color="textSecondary"
              language={word.explainLang}
              numberOfLines={2}
            >
              {getShortMeaning(word)}
            </Text>
            {!isTagInline && <View style={styles.stackedTag}>{tag}</View>}
          </View>
          {isTagInline && <View>{tag}</View>}
        </Touchable>
        <IconButton
          icon="school"
          label={t('row.practise', { word: headword })}
          variant="tonal"
          size={36}
          onPress={() => navigation.navigate('Practice', { wordId: word.id })}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm },
  word: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  labels: { flex: 1 },
  stackedTag: { flexDirection: 'row', marginTop: spacing.xs },
});
