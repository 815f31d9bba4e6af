import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, SignOutDialog } from '../../../components';
import { runWithParentPin } from '../../../stores/parentPin';

/** The way out while there is no profile, and so no Settings. */
export function SignOutButton({ isIconOnly }: { isIconOnly?: boolean }) {
  const { t } = useTranslation('auth');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const label = t('signOut.action');
  const openDialog = () => runWithParentPin('signOut', () => setIsDialogVisible(true));
  return (
    <>
      {isIconOnly ? (
        <IconButton icon="log-out-outline" label={label} variant="outlined" onPress={openDialog} />
      ) : (
        <Button label={label} variant="text" onPress={openDialog} />
      )}
      <SignOutDialog
        profiles={[]}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
