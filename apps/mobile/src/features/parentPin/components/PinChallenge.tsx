import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, showErrorSnackbar } from '../../../components';
import { usePorts } from '../../../ports';
import type { ParentPinReason } from '../../../routes';
import { MAX_FAILED_ATTEMPTS, useParentPinStore, verifyParentPin } from '../../../stores/parentPin';
import { useAccountHolderCheck } from '../hooks/useAccountHolderCheck';
import { useBlockedSeconds } from '../hooks/useBlockedSeconds';
import { PinCreation } from './PinCreation';
import { PinForm } from './PinForm';

type Props = {
  reason: ParentPinReason;
  onVerified: () => void;
  /** Called instead of `onVerified` when "Forgot PIN?" has set a new PIN. */
  onReset?: () => void;
};

export function PinChallenge({ reason, onVerified, onReset = onVerified }: Props) {
  const { t } = useTranslation('parentPin');
  const { secureStorage } = usePorts();
  const blockedSeconds = useBlockedSeconds();
  const failedAttemptCount = useParentPinStore((state) => state.failedAttemptCount);
  const holderCheck = useAccountHolderCheck();
  const verification = useMutation({
    mutationFn: (pin: string) => verifyParentPin(secureStorage, pin, Date.now()),
    onError: showErrorSnackbar,
  });

  if (holderCheck.data === 'sameAccount') return <PinCreation onCreated={onReset} />;

  function getErrorMessage(): string | undefined {
    if (holderCheck.data === 'otherAccount') return t('forgot.otherAccount');
    if (blockedSeconds > 0) return t('blocked.message');
    if (verification.isIdle || failedAttemptCount === 0) return undefined;
    return t('wrongPin', { count: MAX_FAILED_ATTEMPTS - failedAttemptCount });
  }

  function submitPin(pin: string): void {
    holderCheck.reset();
    verification.mutate(pin, { onSuccess: (isCorrect) => isCorrect && onVerified() });
  }

  return (
    <PinForm
      title={t(reason === 'pinChange' ? 'changeTitle' : 'title')}
      message={t(`reasons.${reason}`)}
      errorMessage={getErrorMessage()}
      blockedMessage={
        blockedSeconds > 0 ? t('blocked.countdown', { count: blockedSeconds }) : undefined
      }
      onComplete={submitPin}
    >
      <Button
        label={t('forgot.action')}
        variant="text"
        isLoading={holderCheck.isPending}
        onPress={() => holderCheck.mutate(undefined, { onError: showErrorSnackbar })}
      />
    </PinForm>
  );
}
