import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, useAccount } from '../../../api/account';
import { useProfiles } from '../../../api/profiles';
import {
  Banner,
  ConfirmDialog,
  ListGroup,
  ListRow,
  showSnackbar,
  SignOutDialog,
  Text,
} from '../../../components';
import { runWithParentPin } from '../../../stores/parentPin';
import { clearSession } from '../../../stores/session';

type DialogName = 'signOut' | 'accountDeletion';

export function AccountSettings() {
  const { t } = useTranslation(['settings', 'auth']);
  const { data: account } = useAccount();
  const { data: profiles = [] } = useProfiles();
  const [openDialogName, setOpenDialogName] = useState<DialogName>();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      clearSession({ isAccountDeleted: true });
      showSnackbar({ message: t('deletion.done') });
    },
  });

  const openDialog = (name: DialogName) => runWithParentPin(name, () => setOpenDialogName(name));
  function closeDialog(): void {
    deletion.reset();
    setOpenDialogName(undefined);
  }

  return (
    <>
      <ListGroup title={t('groups.account')}>
        <ListRow
          hasChevron
          icon="log-out-outline"
          title={t('auth:signOut.action')}
          onPress={() => openDialog('signOut')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('deletion.action')}
          onPress={() => openDialog('accountDeletion')}
        />
      </ListGroup>
      {account && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('signedInAs', { email: account.email })}
        </Text>
      )}
      <SignOutDialog
        profiles={profiles}
        isVisible={openDialogName === 'signOut'}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialogName === 'accountDeletion'}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        mutation={deletion}
        onConfirm={deletion.mutate}
        onClose={closeDialog}
      >
        <Banner
          icon="card-outline"
          title={t('deletion.subscription.title')}
          message={t('deletion.subscription.message')}
        />
      </ConfirmDialog>
    </>
  );
}
