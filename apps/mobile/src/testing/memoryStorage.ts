import type { KeyValueStorage } from '../stores/savedWords/types';

/** Like AsyncStorage on a phone, each call settles in a later turn of the event loop. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  function runLater<Result>(operation: () => Result) {
    return new Promise<Result>((resolve) => setImmediate(() => resolve(operation())));
  }
  return {
    getAllKeys: () => runLater(() => [...values.keys()]),
    multiGet: (keys) => runLater(() => keys.map((key) => [key, values.get(key) ?? null] as const)),
    multiSet: (entries) => runLater(() => entries.forEach(([key, json]) => values.set(key, json))),
    multiRemove: (keys) => runLater(() => keys.forEach((key) => values.delete(key))),
  };
}
