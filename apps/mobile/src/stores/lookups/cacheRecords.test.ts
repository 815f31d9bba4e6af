import { buildProfile } from '../../testing/factories';
import { buildCacheRecord, buildSelection, buildTypedSelection } from '../../testing/lookups';
import { findFallbackRecord, findRecord, insertRecord, listRecentRecords } from './cacheRecords';

const OTHER_CONTEXT = { text: 'Une sauce mijotée', startIndex: 10 };

test('finds the record of the same selection and audience', () => {
  const record = buildCacheRecord();

  expect(findRecord([record], buildSelection(), buildProfile())).toBe(record);
});

test.each([
  ['case', { term: 'Mijotée' }, {}],
  ['language', { lang: 'es' }, {}],
  ['sentence', { context: OTHER_CONTEXT }, {}],
  ['level', {}, { level: 'A1' }],
  ['age band', {}, { ageBand: 'child6_9' }],
  ['explanation language', {}, { explainLang: 'de' }],
])('misses for another %s', (_name, selection, profile) => {
  const records = [buildCacheRecord()];

  expect(findRecord(records, buildSelection(selection), buildProfile(profile))).toBeUndefined();
});

test('drops the least recently used record beyond 400', () => {
  const records = Array.from({ length: 400 }, (_, index) =>
    buildCacheRecord(buildTypedSelection(`mot${index}`)),
  );

  const terms = insertRecord(records, buildCacheRecord()).map(({ selection }) => selection.term);

  expect([terms.length, terms[0], terms.at(-1)]).toEqual([400, 'mijotée', 'mot398']);
});

test('moves a reopened record to the front', () => {
  const records = [buildCacheRecord(buildTypedSelection('raie')), buildCacheRecord()];

  expect(insertRecord(records, records[1])).toEqual([records[1], records[0]]);
});

test('falls back to the same term from another sentence, ignoring case', () => {
  const record = buildCacheRecord();
  const selection = buildSelection({ term: 'MIJOTÉE', context: OTHER_CONTEXT });

  expect(findFallbackRecord([record], selection, buildProfile())).toBe(record);
});

test("never falls back to an adult's entry for a child", () => {
  const child = buildProfile({ ageBand: 'child6_9' });

  expect(findFallbackRecord([buildCacheRecord()], buildSelection(), child)).toBeUndefined();
});

test('lists each meaning once among the recent lookups', () => {
  const records = [
    buildCacheRecord(),
    buildCacheRecord(buildTypedSelection('mijoter')),
    buildCacheRecord(buildTypedSelection('mijote'), { translation: 'to plot' }),
  ];

  expect(listRecentRecords(records, buildProfile())).toEqual([records[0], records[2]]);
});

test('lists no recent lookup that would spend quota to reopen', () => {
  expect(listRecentRecords([buildCacheRecord()], buildProfile({ level: 'C1' }))).toEqual([]);
});
