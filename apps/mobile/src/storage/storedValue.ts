// Small JSON values in AsyncStorage, such as preferences and drafts, that components can observe.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';

import { buildStorageKey, type StorageScope } from './keys';
import { StorageError } from './StorageError';

export type StoredValue<Value> = { key: string; defaultValue: Value };

const useLoadedValues = create<Record<string, unknown>>(() => ({}));

/** Return a function that addresses the value called `name` in a given scope. */
export function defineStoredValue<Value>(
  name: string,
  defaultValue: Value,
): (scope: StorageScope) => StoredValue<Value> {
  return (scope) => ({ key: buildStorageKey(scope, name), defaultValue });
}

function getLoadedValue<Value>({ key }: StoredValue<Value>): Value {
  return useLoadedValues.getState()[key] as Value;
}

function parseValue<Value>(json: string | null, defaultValue: Value): Value {
  try {
    return json === null ? defaultValue : (JSON.parse(json) as Value);
  } catch {
    // A corrupt record cannot be recovered, and must not block later writes.
    return defaultValue;
  }
}

export async function readStoredValue<Value>(storedValue: StoredValue<Value>): Promise<Value> {
  const { key, defaultValue } = storedValue;
  if (getLoadedValue(storedValue) === undefined) {
    const json = await AsyncStorage.getItem(key).catch((cause: unknown) => {
      throw new StorageError(key, cause);
    });
    // The loaded state comes last, so that an update made during the read is kept.
    useLoadedValues.setState((state) => ({ [key]: parseValue(json, defaultValue), ...state }));
  }
  return getLoadedValue(storedValue);
}

/** Publish the new value, then store it. A failed write is rolled back and throws StorageError. */
export async function updateStoredValue<Value>(
  storedValue: StoredValue<Value>,
  getNextValue: (currentValue: Value) => Value,
): Promise<void> {
  await readStoredValue(storedValue);
  const previousValue = getLoadedValue(storedValue);
  const nextValue = getNextValue(previousValue);
  useLoadedValues.setState({ [storedValue.key]: nextValue });
  try {
    await AsyncStorage.setItem(storedValue.key, JSON.stringify(nextValue));
  } catch (cause) {
    if (getLoadedValue(storedValue) === nextValue) {
      useLoadedValues.setState({ [storedValue.key]: previousValue });
    }
    throw new StorageError(storedValue.key, cause);
  }
}

/** Return the value, or undefined until it has been read. */
export function useStoredValue<Value>({
  key,
  defaultValue,
}: StoredValue<Value>): Value | undefined {
  useEffect(() => {
    readStoredValue({ key, defaultValue }).catch(() =>
      // The screen would otherwise wait forever for a record that cannot be read.
      useLoadedValues.setState((state) => ({ [key]: defaultValue, ...state })),
    );
  }, [key, defaultValue]);
  return useLoadedValues((state) => state[key] as Value | undefined);
}

/** Drop from memory the values whose key contains `keyPart`. */
export function evictStoredValues(keyPart: string): void {
  const entries = Object.entries(useLoadedValues.getState());
  useLoadedValues.setState(
    Object.fromEntries(entries.filter(([key]) => !key.includes(keyPart))),
    true,
  );
}
