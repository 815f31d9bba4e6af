import AsyncStorage from '@react-native-async-storage/async-storage';

import { PROFILE_SCOPE } from '../testing/factories';
import { STORAGE_PREFIX } from './keys';
import { StorageError } from './StorageError';
import {
  defineStoredValue,
  evictStoredValues,
  readStoredValue,
  updateStoredValue,
} from './storedValue';

const getStoredTerms = defineStoredValue<string[]>('terms', []);
const storedTerms = getStoredTerms(PROFILE_SCOPE);

function appendTerm(term) {
  return updateStoredValue(storedTerms, (terms) => [...terms, term]);
}

test('reads a value back after a restart', async () => {
  await appendTerm('écluse');

  evictStoredValues(STORAGE_PREFIX);

  expect(await readStoredValue(storedTerms)).toEqual(['écluse']);
});

test("hides one profile's value from another", async () => {
  await appendTerm('écluse');

  const otherTerms = getStoredTerms({ ...PROFILE_SCOPE, profileId: 'other-profile' });

  expect(await readStoredValue(otherTerms)).toEqual([]);
});

test('applies concurrent updates on top of the stored value', async () => {
  await AsyncStorage.setItem(storedTerms.key, '["raie"]');

  await Promise.all([appendTerm('écluse'), appendTerm('poireau')]);

  expect(await readStoredValue(storedTerms)).toEqual(['raie', 'écluse', 'poireau']);
});

test('rolls an update back when storage is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(appendTerm('écluse')).rejects.toThrow(StorageError);

  expect(await readStoredValue(storedTerms)).toEqual([]);
});

test('returns the default for a corrupt record', async () => {
  await AsyncStorage.setItem(storedTerms.key, '["raie');

  expect(await readStoredValue(storedTerms)).toEqual([]);
});
