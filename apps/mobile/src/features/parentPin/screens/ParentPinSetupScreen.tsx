import { useState } from 'react';

import { useRouteParams } from '../../../routes';
import { useParentPinStore } from '../../../stores/parentPin';
import { useConfirmPrompt } from '../../../stores/prompts';
import { PinChallenge } from '../components/PinChallenge';
import { PinCreation } from '../components/PinCreation';

/** Sets the PIN. Replacing one takes the current PIN, even while the app is not locked. */
export function ParentPinSetupScreen() {
  const { promptId } = useRouteParams<'ParentPinSetup'>();
  const confirmPrompt = useConfirmPrompt(promptId);
  const [isVerified, setIsVerified] = useState(() => {
    const { pin, isLocked } = useParentPinStore.getState();
    return pin === null && !isLocked;
  });
  if (isVerified) return <PinCreation onCreated={confirmPrompt} />;
  return (
    <PinChallenge
      reason="pinChange"
      onVerified={() => setIsVerified(true)}
      onReset={confirmPrompt}
    />
  );
}

/** The only screen while the account has a non-adult profile and this phone has no PIN. */
export function RequiredPinSetupScreen() {
  return <PinCreation />;
}
