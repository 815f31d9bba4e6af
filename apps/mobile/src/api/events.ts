// The socket carries only provisional text. Every result arrives over HTTP, so it may be closed.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getAccessToken, refreshAccessToken } from './accessToken';
import { API_URL } from './config';

type PartialTextEvent = { type: 'completion.partial'; requestId: string; text: string };
type ServerEvent = { type: 'ready' } | PartialTextEvent;

/** The server's close code for an access token that is invalid or has expired. */
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

const partialTextListeners = new Set<(event: PartialTextEvent) => void>();

function getRetryDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads out the clients that reconnect after a server restart.
  return delay * (0.5 + Math.random() / 2);
}

/** Open the socket and reopen it whenever it closes. Returns the function that closes it. */
function connectWithRetry(): () => void {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry(getToken: () => Promise<string>): void {
    if (isStopped) return;
    retryTimer = setTimeout(() => connectWithToken(getToken), getRetryDelay(failureCount++));
  }

  function openSocket(accessToken: string): void {
    if (isStopped) return;
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data as string) as ServerEvent;
      if (event.type === 'ready') failureCount = 0;
      else partialTextListeners.forEach((listener) => listener(event));
    };
    socket.onclose = ({ code }) =>
      scheduleRetry(code === UNAUTHENTICATED_CLOSE_CODE ? refreshAccessToken : getAccessToken);
  }

  function connectWithToken(getToken: () => Promise<string>): void {
    getToken().then(openSocket, () => scheduleRetry(getToken));
  }

  connectWithToken(getAccessToken);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    socket?.close();
  };
}

/** Keep one socket open while the app is online and in the foreground. For the signed-in navigator. */
export function useEventSocket(): void {
  useEffect(() => {
    let disconnect: (() => void) | undefined;
    function resetConnection(): void {
      disconnect?.();
      const shouldConnect = onlineManager.isOnline() && focusManager.isFocused();
      disconnect = shouldConnect ? connectWithRetry() : undefined;
    }
    const removeOnlineListener = onlineManager.subscribe(resetConnection);
    const removeFocusListener = focusManager.subscribe(resetConnection);
    resetConnection();
    return () => {
      removeOnlineListener();
      removeFocusListener();
      disconnect?.();
    };
  }, []);
}

/**
 * Return the text that the model has written so far for `requestId`, or an empty string.
 * Pass null while no request is running, which also discards the text of a failed attempt.
 */
export function usePartialText(requestId: string | null): string {
  const [lastEvent, setLastEvent] = useState<PartialTextEvent | null>(null);
  useEffect(() => {
    function handleEvent(event: PartialTextEvent): void {
      if (event.requestId === requestId) setLastEvent(event);
    }
    partialTextListeners.add(handleEvent);
    return () => {
      partialTextListeners.delete(handleEvent);
      setLastEvent(null);
    };
  }, [requestId]);
  return lastEvent?.requestId === requestId ? lastEvent.text : '';
}
