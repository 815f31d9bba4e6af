import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, SwitchRow, Text, useProfileFlag } from '../../../components';
import type { ReviewAnswer, SavedWord } from '../../../stores/savedWords';
import { radius, shadows, spacing, useAppTheme } from '../../../theme';
import type { ReviewSession } from '../reviewSession';
import { AnswerButtons, FOOTER_BUTTON_STYLE } from './AnswerButtons';
import { CardBack, MeaningFront, WordFront } from './CardFaces';
import { ReviewHeader } from './ReviewHeader';
import { SwipeCard } from './SwipeCard';

const MAX_QUEUED_CARD_COUNT = 2;
const QUEUED_CARD_OFFSET = 12;

/** The edges of the cards that lie under the current one. */
function QueuedCards({ count }: { count: number }) {
  const { colors, isDark } = useAppTheme();
  // In the dark theme, no shadow separates these from a current card of the same colour.
  const backgroundColor = isDark ? colors.background : colors.surface;
  return Array.from({ length: count }, (_, index) => {
    const depth = count - index;
    const offset = depth * QUEUED_CARD_OFFSET;
    const position = { top: offset, left: offset, right: offset, bottom: -offset };
    const appearance = { backgroundColor, borderColor: colors.outline };
    return <View key={depth} style={[styles.queuedCard, position, appearance]} />;
  });
}

type Props = {
  session: ReviewSession;
  /** The session's current word. */
  word: SavedWord;
  onAnswer: (answer: ReviewAnswer) => Promise<boolean>;
  onUndo: () => void;
};

export function ReviewCards({ session, word, onAnswer, onUndo }: Props) {
  const { t } = useTranslation('practice');
  const [isReversed = false, setIsReversed] = useProfileFlag('isPracticeReversed');
  const [revealedWordId, setRevealedWordId] = useState<string>();
  const { words, answers, isScheduled } = session;
  const isRevealed = revealedWordId === word.id;
  const previousWord = words[answers.length - 1];
  const Front = isReversed ? MeaningFront : WordFront;

  function revealWord(): void {
    setRevealedWordId(word.id);
  }

  function undoAnswer(): void {
    setRevealedWordId(previousWord?.id);
    onUndo();
  }

  return (
    <Screen
      layout="fixed"
      contentStyle={styles.content}
      header={<ReviewHeader session={session} onUndo={undoAnswer} />}
      footer={
        isRevealed ? (
          <AnswerButtons
            reviewState={word.reviewState}
            isScheduled={isScheduled}
            onAnswer={onAnswer}
          />
        ) : (
          <Button label={t('reveal')} onPress={revealWord} style={FOOTER_BUTTON_STYLE} />
        )
      }
    >
      {!isScheduled && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('unscheduled')}
        </Text>
      )}
      <View style={styles.stack}>
        <QueuedCards count={Math.min(words.length - answers.length - 1, MAX_QUEUED_CARD_COUNT)} />
        <SwipeCard key={word.id} isSwipeEnabled={isRevealed} onSwipe={onAnswer}>
          {isRevealed ? (
            <CardBack word={word} />
          ) : (
            <>
              <Front word={word} onReveal={revealWord} />
              <SwitchRow
                label={t('reverse')}
                value={isReversed}
                onChange={setIsReversed}
                style={styles.directionSwitch}
              />
            </>
          )}
        </SwipeCard>
        {/* The answered card keeps its key, so that it can leave the screen and return on Undo. */}
        {previousWord && (
          <SwipeCard key={previousWord.id} answer={answers.at(-1)} onSwipe={onAnswer}>
            <CardBack word={previousWord} />
          </SwipeCard>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, overflow: 'hidden' },
  stack: { flex: 1, marginBottom: MAX_QUEUED_CARD_COUNT * QUEUED_CARD_OFFSET },
  queuedCard: { position: 'absolute', borderWidth: 1, borderRadius: radius.sheet, ...shadows.card },
  directionSwitch: { alignSelf: 'center' },
});
