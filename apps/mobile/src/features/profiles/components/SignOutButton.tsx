import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SignOutDialog } from '../../../components';
import { runWithParentPin } from '../../../stores/parentPin';

/** The way out while there is no profile, and so no Settings. */
export function SignOutButton() {
  const { t } = useTranslation('auth');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="text"
        onPress={() => runWithParentPin('signOut', () => setIsDialogVisible(true))}
      />
      <SignOutDialog
        profiles={[]}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
