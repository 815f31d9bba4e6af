import type { WordSelection } from '../../routes';
import type { ProfileScope } from '../../storage/keys';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../storage/storedValue';
import { useProfileScope } from '../activeProfile';

/** A word that the reader keeps, with its sentence, to look up later. */
export type DeferredLookup = WordSelection;

const getStoredLookups = defineStoredValue<DeferredLookup[]>('deferredLookups', []);

export function getSelectionKey({ lang, term, context }: WordSelection): string {
  return JSON.stringify([lang, term, context?.text]);
}

function excludeLookup(lookups: DeferredLookup[], lookup: DeferredLookup): DeferredLookup[] {
  const key = getSelectionKey(lookup);
  return lookups.filter((other) => getSelectionKey(other) !== key);
}

/** Return the active profile's deferred lookups, newest first, or undefined while they load. */
export function useDeferredLookups(): DeferredLookup[] | undefined {
  return useStoredValue(getStoredLookups(useProfileScope()));
}

export function addDeferredLookup(scope: ProfileScope, lookup: DeferredLookup): Promise<void> {
  return updateStoredValue(getStoredLookups(scope), (lookups) => [
    lookup,
    ...excludeLookup(lookups, lookup),
  ]);
}

export function removeDeferredLookup(scope: ProfileScope, lookup: DeferredLookup): Promise<void> {
  return updateStoredValue(getStoredLookups(scope), (lookups) => excludeLookup(lookups, lookup));
}
