import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { formatHeadword } from '../../../components/words';
import { useSavedWord, useSavedWordsState } from '../../../stores/savedWords';
import { useSyncRetry } from '../hooks/useSyncRetry';

/** Fewer failures are an ordinary bad connection, which the automatic retries cover. */
const FAILURE_COUNT_THRESHOLD = 3;

/** Renders nothing unless changes were rejected, or are unsent after repeated failures. */
export function SyncBanner() {
  const { t } = useTranslation(['library', 'common']);
  const { pendingChangeCount, rejectedWordIds, consecutiveSyncFailureCount } = useSavedWordsState(
    (state) => state,
  );
  const rejectedWord = useSavedWord(rejectedWordIds[0]);
  const { retrySync, isRetrying } = useSyncRetry();
  const isFailing =
    pendingChangeCount > 0 && consecutiveSyncFailureCount >= FAILURE_COUNT_THRESHOLD;
  if (!rejectedWord && !isFailing) return null;

  return (
    <Banner
      isAlert
      icon="cloud-upload-outline"
      title={t('sync.title', { count: rejectedWord ? rejectedWordIds.length : pendingChangeCount })}
      message={
        rejectedWord
          ? t('sync.rejected', { word: formatHeadword(rejectedWord) })
          : t('sync.unreachable')
      }
      actions={[
        { label: isRetrying ? t('common:loading') : t('common:actions.retry'), onPress: retrySync },
      ]}
    />
  );
}
