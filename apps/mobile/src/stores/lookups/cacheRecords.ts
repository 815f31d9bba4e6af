import type { Profile, WordEntry } from '../../api/types';
import type { WordSelection } from '../../routes';
import { getMatchKey } from '../../text/termKeys';

/** The profile fields that shape an explanation. */
export type Audience = Pick<Profile, 'level' | 'ageBand' | 'explainLang'>;

export type CacheRecord = {
  key: string;
  payload: WordEntry;
  fetchedAt: string;
  selection: WordSelection;
  /** False once the reader has cleared the recent lookups. The entry still opens free. */
  isRecent: boolean;
};

/** About 400 KB of JSON, well inside Android's 2 MB for one AsyncStorage value. */
const MAX_CACHE_RECORD_COUNT = 400;
const MAX_RECENT_LOOKUP_COUNT = 20;

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** The term keeps its case, because `essen` and `Essen` are different words. */
export function buildCacheKey(selection: WordSelection, audience: Audience): string {
  const { term, lang, context } = selection;
  const { level, ageBand, explainLang } = audience;
  return [lang, level, ageBand, explainLang, context ? hashText(context.text) : '', term].join(':');
}

function isForAudience(record: CacheRecord, audience: Audience): boolean {
  return record.key === buildCacheKey(record.selection, audience);
}

/** Put `record` first, and drop the least recently used records beyond the bound. */
export function insertRecord(records: CacheRecord[], record: CacheRecord): CacheRecord[] {
  const otherRecords = records.filter(({ key }) => key !== record.key);
  return [record, ...otherRecords].slice(0, MAX_CACHE_RECORD_COUNT);
}

export function findRecord(
  records: CacheRecord[],
  selection: WordSelection,
  audience: Audience,
): CacheRecord | undefined {
  const key = buildCacheKey(selection, audience);
  return records.find((record) => record.key === key);
}

/** Return the same term's latest record from any sentence, for use while offline. */
export function findFallbackRecord(
  records: CacheRecord[],
  { term, lang }: WordSelection,
  audience: Audience,
): CacheRecord | undefined {
  const matchKey = getMatchKey(term, lang);
  return records.find(
    (record) =>
      record.selection.lang === lang &&
      getMatchKey(record.selection.term, lang) === matchKey &&
      isForAudience(record, audience),
  );
}

/** Records made for another level, age band or language are left out: they would not open free. */
export function listRecentRecords(records: CacheRecord[], audience: Audience): CacheRecord[] {
  const recordsByMeaning = new Map<string, CacheRecord>();
  for (const record of records) {
    if (recordsByMeaning.size === MAX_RECENT_LOOKUP_COUNT) break;
    const { lang, lemma, translation, explanation } = record.payload;
    const meaning = `${lang}:${lemma}:${translation ?? explanation}`;
    if (record.isRecent && !recordsByMeaning.has(meaning) && isForAudience(record, audience)) {
      recordsByMeaning.set(meaning, record);
    }
  }
  return [...recordsByMeaning.values()];
}
