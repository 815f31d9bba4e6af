import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  StateView,
  Text,
} from '../../../components';
import { formatHeadword, getShortMeaning } from '../../../components/words';
import { formatFutureDay } from '../../../i18n';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useReviewCounts, type ReviewAnswer, type SavedWord } from '../../../stores/savedWords';
import { spacing, type ColorName } from '../../../theme';
import { countNewlyKnownWords, listAnsweredWords, type ReviewSession } from '../reviewSession';
import { ReviewHeader } from './ReviewHeader';

function Count({ value, label, color }: { value: number; label: string; color: ColorName }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.count}>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function AnswerRow({ word, answer }: { word: SavedWord; answer: ReviewAnswer }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const headword = formatHeadword(word);
  const meaning = getShortMeaning(word);
  return (
    <ListRow
      aria-label={`${headword}, ${meaning}, ${t(`answers.${answer}`)}`}
      title={headword}
      language={word.lang}
      subtitle={meaning}
      leading={
        answer === 'knewIt' ? (
          <Icon name="checkmark-circle" size={24} color="success" />
        ) : (
          <Icon name="refresh-circle" size={24} color="error" />
        )
      }
      onPress={() => navigation.navigate('WordDetail', { savedWordId: word.id })}
    />
  );
}

type Props = {
  session: ReviewSession;
  onUndo: () => void;
  onNextSession: () => void;
  onRepeat: () => void;
};

export function ReviewSummary({ session, onUndo, onNextSession, onRepeat }: Props) {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  const { due, nextDueTime } = useReviewCounts();
  const missedWords = listAnsweredWords(session, 'again');
  const recalledWords = listAnsweredWords(session, 'knewIt');
  const hasNextSession = due > 0 && !isReadOnly;
  const hasMissedWords = missedWords.length > 0;

  function formatDueMessage(): string | undefined {
    if (isReadOnly) return undefined;
    if (due > 0) return t('summary.moreDue', { count: due });
    return nextDueTime ? t('summary.nextDue', { day: formatFutureDay(nextDueTime) }) : undefined;
  }

  return (
    <Screen
      header={<ReviewHeader session={session} onUndo={onUndo} />}
      footer={
        <>
          {hasNextSession && <Button label={t('summary.nextRound')} onPress={onNextSession} />}
          {hasMissedWords && (
            <Button
              variant={hasNextSession ? 'tonal' : 'primary'}
              label={t('summary.repeat', { count: missedWords.length })}
              onPress={onRepeat}
            />
          )}
          {/* With both offers, the header's Close stands in, so that small phones keep the list. */}
          {!(hasNextSession && hasMissedWords) && (
            <Button
              variant={hasNextSession || hasMissedWords ? 'text' : 'primary'}
              label={t('common:actions.done')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <View>
        <StateView
          isAlert
          isCompact
          illustration={recalledWords.length > 0 ? 'party' : 'lightBulb'}
          title={recalledWords.length > 0 ? t('summary.title') : t('summary.titleAllMissed')}
          message={formatDueMessage()}
        />
      </View>
      <Card style={styles.counts}>
        <Count value={recalledWords.length} label={t('answers.knewIt')} color="success" />
        <Count value={missedWords.length} label={t('answers.again')} color="error" />
        {session.isScheduled && (
          <Count
            value={countNewlyKnownWords(session)}
            label={t('summary.nowKnown')}
            color="primary"
          />
        )}
      </Card>
      <ListGroup>
        {missedWords.map((word) => (
          <AnswerRow key={word.id} word={word} answer="again" />
        ))}
        {recalledWords.map((word) => (
          <AnswerRow key={word.id} word={word} answer="knewIt" />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  count: { flex: 1, alignItems: 'center' },
});
