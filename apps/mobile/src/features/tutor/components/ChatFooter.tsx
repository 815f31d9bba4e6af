import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useRemainingQuota } from '../../../api/account';
import { ApiError } from '../../../api/ApiError';
import type { Scene } from '../../../api/types';
import { Banner, ErrorBanner, ReadOnlyBanner, RemainingQuota } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';
import type { ConversationCreation } from '../hooks/useConversationCreation';
import { useDraft } from '../hooks/useDraft';
import type { PendingReply } from '../hooks/usePendingReply';
import { ReplyField } from './ReplyField';

type Props = {
  scene: Scene;
  pendingReply: PendingReply;
  creation: ConversationCreation;
  onSend: (text: string) => void;
};

/** The reply field, under the one notice that matters most. */
export function ChatFooter({ scene, pendingReply, creation, onSend }: Props) {
  const { t } = useTranslation(['tutor', 'common']);
  const { isReadOnly } = useActiveProfile();
  const isOnline = useIsOnline();
  const resetsAt = useAccount().data?.resetsAt;
  const isQuotaExhausted = useRemainingQuota('turns') === 0;
  const [draft, setDraft] = useDraft(scene.id);
  const { reply, isSending, error, retryReply, discardReply } = pendingReply;
  const isWaiting = isSending || creation.runningRequestId !== undefined;

  function editReply(): void {
    setDraft([reply?.text, draft].filter(Boolean).join(' '));
    discardReply();
  }

  function renderNotice(): ReactNode {
    const editAction = { label: t('common:actions.edit'), onPress: editReply };
    if (isReadOnly) return <ReadOnlyBanner />;
    if (isWaiting) return null;
    if (error) return <ErrorBanner error={error} onRetry={retryReply} extraAction={editAction} />;
    if (reply) {
      const actions = [{ label: t('common:actions.retry'), onPress: retryReply }, editAction];
      return <Banner icon="alert-circle-outline" title={t('reply.notSent')} actions={actions} />;
    }
    if (isQuotaExhausted) {
      return <ErrorBanner error={new ApiError('quota_exceeded', { quota: 'turns', resetsAt })} />;
    }
    if (creation.error) {
      return <ErrorBanner error={creation.error} onRetry={creation.startCreation} />;
    }
    if (!isOnline) return <ErrorBanner error={new ApiError('offline')} message={t('offline')} />;
    return <RemainingQuota quota="turns" align="center" />;
  }

  return (
    <>
      {renderNotice()}
      <ReplyField
        language={scene.lang}
        value={draft}
        isDisabled={isReadOnly || isQuotaExhausted}
        canSend={!isWaiting && !reply}
        onChange={setDraft}
        onSend={(text) => {
          onSend(text);
          setDraft('');
        }}
      />
    </>
  );
}
