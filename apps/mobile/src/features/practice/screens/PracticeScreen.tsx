import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorState,
  Screen,
  ScreenHeader,
  Spinner,
  StateView,
  useProfileFlag,
} from '../../../components';
import {
  loadSavedWords,
  useSavedWordsState,
  useSavedWordsStore,
  type SavedWord,
} from '../../../stores/savedWords';
import { ReviewCards } from '../components/ReviewCards';
import { ReviewSummary } from '../components/ReviewSummary';
import { useRequestedWords } from '../hooks/useRequestedWords';
import { useReviewSession } from '../hooks/useReviewSession';

function Review({ initialWords }: { initialWords: readonly SavedWord[] }) {
  const { session, submitAnswer, undoAnswer, startNextSession, repeatMissedWords } =
    useReviewSession(initialWords);
  const word = session.words[session.answers.length];
  if (word) {
    return (
      <ReviewCards session={session} word={word} onAnswer={submitAnswer} onUndo={undoAnswer} />
    );
  }
  return (
    <ReviewSummary
      session={session}
      onUndo={undoAnswer}
      onNextSession={startNextSession}
      onRepeat={repeatMissedWords}
    />
  );
}

function UnavailableState({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const store = useSavedWordsStore();
  const loadError = useSavedWordsState((state) => state.loadError);
  if (loadError) return <ErrorState error={loadError} onRetry={() => loadSavedWords(store)} />;
  if (isEmpty) {
    return (
      <StateView illustration="books" title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('common:actions.back')} onPress={() => navigation.goBack()} />
      </StateView>
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner size="large" />
    </View>
  );
}

export function PracticeScreen() {
  const { t } = useTranslation('practice');
  const words = useRequestedWords();
  // Showing a card before the direction is known could give its answer away.
  const [isReversed] = useProfileFlag('isPracticeReversed');
  if (words?.length && isReversed !== undefined) return <Review initialWords={words} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} backButton="close" />}>
      <UnavailableState isEmpty={words?.length === 0} />
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, justifyContent: 'center' } });
