import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorSnackbar } from '../../../components';
import { usePorts } from '../../../ports';
import { setParentPin } from '../../../stores/parentPin';
import { PinForm } from './PinForm';

/** Takes a new PIN twice, and stores it. */
export function PinCreation({ onCreated }: { onCreated?: () => void }) {
  const { t } = useTranslation('parentPin');
  const { secureStorage } = usePorts();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  if (firstEntry === undefined) {
    return (
      <PinForm
        title={t('create.title')}
        message={t('create.message')}
        errorMessage={hasMismatch ? t('create.mismatch') : undefined}
        onComplete={setFirstEntry}
      />
    );
  }

  function confirmPin(pin: string): void {
    if (pin === firstEntry) {
      setParentPin(secureStorage, pin).then(onCreated, showErrorSnackbar);
    } else {
      setHasMismatch(true);
      setFirstEntry(undefined);
    }
  }

  return (
    <PinForm title={t('repeat.title')} message={t('repeat.message')} onComplete={confirmPin} />
  );
}
