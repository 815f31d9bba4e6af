import { create } from 'zustand';

import type { Action } from '../feedback/Banner';

type SnackbarRequest = {
  message: string;
  action?: Action;
  /** Called when the snackbar expires or is replaced, but not when its action is pressed. */
  onDismiss?: () => void;
};

type SnackbarState = { snackbar: (SnackbarRequest & { expiresAt: number }) | null };

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null }));

export function dismissSnackbar(): void {
  const { snackbar } = useSnackbarStore.getState();
  useSnackbarStore.setState({ snackbar: null });
  snackbar?.onDismiss?.();
}

/** Show a brief message over the focused screen, in place of any current one. */
export function showSnackbar(request: SnackbarRequest): void {
  dismissSnackbar();
  const duration = request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  useSnackbarStore.setState({ snackbar: { ...request, expiresAt: Date.now() + duration } });
}

export function pressSnackbarAction(): void {
  const { snackbar } = useSnackbarStore.getState();
  useSnackbarStore.setState({ snackbar: null });
  snackbar?.action?.onPress();
}
