import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePorts, type CameraPermission } from '../../ports';

const PERMISSION_KEY = ['cameraPermission'];
const UNKNOWN_PERMISSION: CameraPermission = { status: 'undetermined', canAskAgain: true };

type CameraPermissionState = {
  /** Undefined until it has been read. */
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<void>;
};

/** The permission is read again whenever the app returns to the foreground, as from Settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = usePorts();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => camera.getPermission(),
    staleTime: 0,
  });

  return {
    permission: data ?? (isError ? UNKNOWN_PERMISSION : undefined),
    async requestPermission() {
      queryClient.setQueryData(PERMISSION_KEY, await camera.requestPermission());
    },
  };
}
