import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useScenes } from '../../../api/scenes';
import { usePorts } from '../../../ports';
import { useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';
import { getPhotoSendTimes } from '../../../stores/scenePhotos';
import { reconcilePhoto } from '../analysis/reconcilePhoto';

const POLL_INTERVAL_MS = 5000;

/**
 * Poll the server about stored photos that have no scene in the list. This finds the scene of a
 * lost response, and removes the photo of a failed analysis or of a scene deleted elsewhere.
 */
export function usePhotoReconciliation(): void {
  const scope = useProfileScope();
  const { files } = usePorts();
  const isOnline = useIsOnline();
  const { data: scenes } = useScenes();
  const sendTimes = useStoredValue(getPhotoSendTimes(scope));

  const unmatchedIds = useMemo(() => {
    if (!scenes || !sendTimes) return [];
    const sceneIds = new Set(scenes.map(({ id }) => id));
    return Object.keys(sendTimes).filter((id) => !sceneIds.has(id));
  }, [scenes, sendTimes]);

  useQuery({
    queryKey: [scope.accountId, scope.profileId, 'photoReconciliation'],
    queryFn: () => Promise.all(unmatchedIds.map((id) => reconcilePhoto(files, scope, id))),
    enabled: isOnline && unmatchedIds.length > 0,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
}
