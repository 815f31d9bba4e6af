import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { authMock } from '../testing/apiMock';
import { emitPartialText, FakeWebSocket, installFakeWebSocket } from '../testing/fakeWebSocket';
import { useEventSocket, usePartialText } from './events';

beforeEach(() => {
  jest.useFakeTimers();
  installFakeWebSocket();
  focusManager.setFocused(true);
});

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getNewestSocket() {
  return FakeWebSocket.instances.at(-1);
}

async function renderEventHooks() {
  const view = renderHook(
    (requestId) => {
      useEventSocket();
      return usePartialText(requestId);
    },
    { initialProps: 'request-1' },
  );
  await advanceTime(0);
  return view;
}

test('sends the access token in the first message, not in the URL', async () => {
  await renderEventHooks();

  getNewestSocket().onopen();

  expect(getNewestSocket().url).toMatch(/\/events$/);
  expect(getNewestSocket().send.mock.calls).toEqual([['{"accessToken":"access-token"}']]);
});

test('returns the text of its own request only', async () => {
  const { result } = await renderEventHooks();

  await emitPartialText('request-1', 'To cook');
  await emitPartialText('request-2', 'A flat fish');

  expect(result.current).toBe('To cook');
});

test('discards the text of an earlier attempt with the same request id', async () => {
  const { result, rerender } = await renderEventHooks();
  await emitPartialText('request-1', 'To cook');

  rerender(null);
  rerender('request-1');

  expect(result.current).toBe('');
});

test('reconnects with a new access token after the token expires', async () => {
  authMock.onPost('/auth/refresh').reply(200, { accessToken: 'new-token', refreshToken: 'r' });
  await renderEventHooks();

  getNewestSocket().onclose({ code: 4401 });
  await advanceTime(1000);
  getNewestSocket().onopen();

  expect(getNewestSocket().send).toHaveBeenCalledWith('{"accessToken":"new-token"}');
});

test('increases the retry delay after each failed connection', async () => {
  await renderEventHooks();
  for (const delayMs of [500, 1000, 2000]) {
    getNewestSocket().onclose({ code: 1006 });
    await advanceTime(delayMs);
  }

  getNewestSocket().onclose({ code: 1006 });
  await advanceTime(1999);
  expect(FakeWebSocket.instances).toHaveLength(4);
  await advanceTime(2001);
  expect(FakeWebSocket.instances).toHaveLength(5);
});

test.each([
  ['the foreground', (isActive) => focusManager.setFocused(isActive)],
  ['the network', (isActive) => onlineManager.setOnline(isActive)],
])('replaces the socket on returning to %s', async (_name, setActive) => {
  await renderEventHooks();

  setActive(false);
  setActive(true);
  await advanceTime(0);

  expect(FakeWebSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('does not reconnect after unmounting', async () => {
  const { unmount } = await renderEventHooks();

  unmount();
  getNewestSocket().onclose({ code: 1000 });
  await advanceTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
