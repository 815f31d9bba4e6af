import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildNewWord, createTestStore } from '../../testing/savedWordsStore';
import { CHANGE_DELAY_MS, FIRST_RETRY_DELAY_MS, startAutoSync } from './autoSync';

let stopAutoSync;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

afterEach(() => {
  stopAutoSync();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

function startTestAutoSync({ isSuccessful = true } = {}) {
  const { store } = createTestStore();
  const sync = jest.fn().mockResolvedValue(isSuccessful);
  stopAutoSync = startAutoSync(store, sync);
  sync.mockClear();
  return { store, sync };
}

test('syncs once after a burst of changes', async () => {
  const { store, sync } = startTestAutoSync();

  await store.saveWord(buildNewWord('raie'));
  await store.saveWord(buildNewWord('tasse'));
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(sync).toHaveBeenCalledTimes(1);
});

test('waits while offline and syncs on reconnect', async () => {
  const { store, sync } = startTestAutoSync();
  onlineManager.setOnline(false);
  await store.saveWord(buildNewWord('raie'));
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  onlineManager.setOnline(true);

  expect(sync).toHaveBeenCalledTimes(1);
});

test('syncs when the app returns to the foreground', () => {
  const { sync } = startTestAutoSync();

  focusManager.setFocused(true);

  expect(sync).toHaveBeenCalledTimes(1);
});

test('ends Undo when the app leaves the foreground', async () => {
  const { store } = startTestAutoSync();
  await store.saveWord(buildNewWord('raie'));
  await store.beginDeletion('word-1');

  focusManager.setFocused(false);
  await store.undoDeletion();

  expect(store.state.getState().words).toEqual([]);
});

test('doubles the delay between failed attempts', async () => {
  const { sync } = startTestAutoSync({ isSuccessful: false });

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS * (1 + 2 + 4));

  expect(sync).toHaveBeenCalledTimes(3);
});
