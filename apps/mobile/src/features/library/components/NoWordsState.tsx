import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, StateView } from '../../../components';
import { isAdult, useActiveProfile } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';
import { loadSavedWords, useSavedWordsState, useSavedWordsStore } from '../../../stores/savedWords';
import { useSyncRetry } from '../hooks/useSyncRetry';
import { WordListSkeleton } from './WordListSkeleton';

function RestoreState() {
  const { t } = useTranslation(['library', 'common']);
  const isOnline = useIsOnline();
  const hasFailed = useSavedWordsState((state) => state.consecutiveSyncFailureCount > 0);
  const { retrySync, isRetrying } = useSyncRetry();
  if (isOnline && !hasFailed) return <WordListSkeleton />;
  return (
    <StateView
      isAlert
      illustration="offline"
      title={isOnline ? t('restoreFailed.title') : t('common:errors.offline.title')}
      message={t('restoreFailed.message')}
    >
      <Button label={t('common:actions.retry')} isLoading={isRetrying} onPress={retrySync} />
    </StateView>
  );
}

function EmptyState() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const profile = useActiveProfile();
  return (
    <StateView
      illustration="books"
      title={t('empty.title')}
      message={isAdult(profile) ? t('empty.message') : t('empty.messageWithoutScenes')}
    >
      {!profile.isReadOnly && (
        <Button
          label={t('empty.action')}
          icon="scan-outline"
          onPress={() => navigation.navigate('Home', { screen: 'Scan' })}
        />
      )}
    </StateView>
  );
}

/** Says "Nothing saved yet" only once neither storage nor the server can still supply words. */
export function NoWordsState() {
  const store = useSavedWordsStore();
  const { status, loadError, isRestoring } = useSavedWordsState((state) => state);
  if (status === 'loading') return <WordListSkeleton />;
  if (status === 'failed') {
    return <ErrorState error={loadError} onRetry={() => loadSavedWords(store)} />;
  }
  return isRestoring ? <RestoreState /> : <EmptyState />;
}
