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
/** The gutters, the thumbnail and the Practise button. */
const RESERVED_WIDTH = 172;
const TAG_WIDTH = 84;
const MIN_LABEL_WIDTH = 100;

/** As width runs out, the tag moves under the meaning, then the headword above the thumbnail. */
function useRowLayout(headword: string): { isTagInline: boolean; isHeadwordInline: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - RESERVED_WIDTH) / fontScale;
  const wordWidth = estimateWordWidth(headword, FONT_SIZE);
  const isHeadwordInline = wordWidth <= availableWidth;
  const labelWidth = Math.max(isHeadwordInline ? wordWidth : 0, MIN_LABEL_WIDTH);
  return { isTagInline: labelWidth + TAG_WIDTH <= availableWidth, isHeadwordInline };
}

export function WordRow({ word }: { word: SavedWord }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  const deleteWord = useDeleteWord();
  const headword = formatHeadword(word);
  const { isTagInline, isHeadwordInline } = useRowLayout(headword);
  const title = (
    <Text weight="semibold" language={word.lang} style={styles.headword}>
      {headword}
    </Text>
  );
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
          {!isHeadwordInline && title}
          <View style={styles.details}>
            <WordThumbnail word={word} />
            <View style={styles.labels}>
              {isHeadwordInline && title}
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
          </View>
        </Touchable>
        <View style={[styles.action, !isHeadwordInline && styles.actionBelowHeadword]}>
          <IconButton
            icon="school"
            label={t('row.practise', { word: headword })}
            variant="tonal"
            size={36}
            onPress={() => navigation.navigate('Practice', { wordId: word.id })}
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: 0 },
  word: { gap: spacing.sm, padding: spacing.md },
  headword: { fontSize: FONT_SIZE },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: 48 },
  action: { position: 'absolute', right: spacing.sm },
  actionBelowHeadword: { bottom: 14 },
  labels: { flex: 1 },
  stackedTag: { flexDirection: 'row', marginTop: spacing.xs },
});
