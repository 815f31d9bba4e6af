import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import type { Profile } from '../../api/types';
import { useSyncAllProfiles } from '../../stores/savedWords';
import { endSession } from '../../stores/sessionLifecycle';
import { Banner } from '../feedback/Banner';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

type Props = { profiles: Profile[]; isVisible: boolean; onClose: () => void };

/** Syncs `profiles` and signs out. If changes are still unsent, it asks a second time. */
export function SignOutDialog({ profiles, isVisible, onClose }: Props) {
  const { t } = useTranslation('auth');
  const { data: account } = useAccount();
  const syncAllProfiles = useSyncAllProfiles();
  const sync = useMutation({
    mutationFn: () => syncAllProfiles(profiles),
    onSuccess: (pendingChangeCount) => {
      if (pendingChangeCount === 0) endSession();
    },
  });
  const isSyncIncomplete = sync.isError || Boolean(sync.data);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={account && t('signOut.message', { email: account.email })}
      confirmLabel={t(isSyncIncomplete ? 'signOut.confirmAnyway' : 'signOut.action')}
      isDestructive={isSyncIncomplete}
      mutation={sync}
      onConfirm={isSyncIncomplete ? endSession : sync.mutate}
      onClose={onClose}
    >
      {sync.data ? (
        <Banner
          isAlert
          icon="cloud-offline-outline"
          title={t('signOut.pendingChanges', { count: sync.data })}
          message={t('signOut.pendingHint')}
        />
      ) : null}
    </ConfirmDialog>
  );
}
