import { act, waitFor } from '@testing-library/react-native';

import { useEventSocket } from '../api/events';

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

/** Opens the socket as the navigator does. Render it beside the screen under test. */
export function EventSocket(): null {
  useEventSocket();
  return null;
}

/** Deliver a `completion.partial` event over the newest socket. */
export async function emitPartialText(requestId: string, text: string): Promise<void> {
  await waitFor(() => expect(FakeWebSocket.instances).not.toHaveLength(0));
  const data = JSON.stringify({ type: 'completion.partial', requestId, text });
  act(() => FakeWebSocket.instances.at(-1)?.onmessage?.({ data }));
}
