import { useEffect } from 'react';

import type { Profile } from '../../../api/types';
import { showErrorSnackbar } from '../../../components';
import { usePorts } from '../../../ports';
import { isAdult } from '../../../stores/activeProfile';
import { engageParentLock, useParentPinStore } from '../../../stores/parentPin';

type ParentLock = {
  /** `lastProfile`, or null if it may not open without the PIN. */
  profile: Profile | null;
  isPinSetupRequired: boolean;
};

/** For the signed-in navigator: engage the lock whenever a non-adult profile is open. */
export function useParentLock(lastProfile: Profile | null, profiles: Profile[] = []): ParentLock {
  const { secureStorage } = usePorts();
  const isLocked = useParentPinStore((state) => state.isLocked);
  const hasPin = useParentPinStore((state) => state.pin !== null);
  const nonAdultProfileId = lastProfile && !isAdult(lastProfile) ? lastProfile.id : null;

  useEffect(() => {
    if (hasPin && nonAdultProfileId) engageParentLock(secureStorage).catch(showErrorSnackbar);
  }, [secureStorage, hasPin, nonAdultProfileId]);

  return {
    // The open profile can be made adult on another phone.
    profile: isLocked && !nonAdultProfileId ? null : lastProfile,
    isPinSetupRequired: !hasPin && !isLocked && !profiles.every(isAdult),
  };
}
