import { useState, type ReactNode } from 'react';

import type { ParentPinReason } from '../../../routes';
import { useParentPinStore } from '../../../stores/parentPin';
import { PinChallenge } from './PinChallenge';

type Props = { reason: ParentPinReason; children: ReactNode };

/** Guards a whole route, however it is reached: if the app is locked, the PIN comes first. */
export function ParentPinGate({ reason, children }: Props) {
  const [isVerified, setIsVerified] = useState(() => !useParentPinStore.getState().isLocked);
  if (isVerified) return children;
  return <PinChallenge reason={reason} onVerified={() => setIsVerified(true)} />;
}
