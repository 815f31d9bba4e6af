import { StorageError } from '../storage/StorageError';
import { createFakePorts } from '../testing/fakePorts';
import {
  engageParentLock,
  loadParentPin,
  releaseParentLock,
  setParentPin,
  useParentPinStore,
  verifyParentPin,
} from './parentPin';

const NOW = 1_800_000_000_000;

let storage;

beforeEach(async () => {
  storage = createFakePorts().secureStorage;
  await setParentPin(storage, '1234');
});

async function enterWrongPins(count) {
  for (let index = 0; index < count; index += 1) await verifyParentPin(storage, '0000', NOW);
}

async function restartApp() {
  useParentPinStore.setState(useParentPinStore.getInitialState());
  await loadParentPin(storage);
}

test.each([
  [4, 0, true],
  [5, 0, false],
  [5, 59_999, false],
  [5, 60_000, true],
])('after %i wrong PINs and %i ms, the right PIN returns %s', async (count, delayMs, expected) => {
  await enterWrongPins(count);

  expect(await verifyParentPin(storage, '1234', NOW + delayMs)).toBe(expected);
});

test('counts wrong PINs across a restart', async () => {
  await enterWrongPins(3);
  await restartApp();
  await enterWrongPins(2);

  expect(await verifyParentPin(storage, '1234', NOW)).toBe(false);
});

test('the right PIN resets the count', async () => {
  await enterWrongPins(4);
  await verifyParentPin(storage, '1234', NOW);
  await enterWrongPins(4);

  expect(await verifyParentPin(storage, '1234', NOW)).toBe(true);
});

test('a new PIN ends a block', async () => {
  await enterWrongPins(5);

  await setParentPin(storage, '8642');

  expect(await verifyParentPin(storage, '8642', NOW)).toBe(true);
});

test('the lock survives a restart', async () => {
  await engageParentLock(storage);

  await restartApp();

  expect(useParentPinStore.getState().isLocked).toBe(true);
});

test('an unreadable record locks the app', async () => {
  storage.getItem.mockRejectedValue(new Error('Could not decrypt the value'));

  await restartApp();

  expect(useParentPinStore.getState()).toMatchObject({ pin: null, isLocked: true });
});

test('the lock engages when it cannot be stored', async () => {
  storage.setItem.mockRejectedValue(new Error('Storage is full'));

  await expect(engageParentLock(storage)).rejects.toThrow(StorageError);

  expect(useParentPinStore.getState().isLocked).toBe(true);
});

test('the lock stays engaged when its release cannot be stored', async () => {
  await engageParentLock(storage);
  storage.setItem.mockRejectedValue(new Error('Storage is full'));

  await expect(releaseParentLock(storage)).rejects.toThrow(StorageError);

  expect(useParentPinStore.getState().isLocked).toBe(true);
});
