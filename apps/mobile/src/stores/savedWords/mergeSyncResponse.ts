import type { SyncResponse, WordChange } from '../../api/types';
import type { WordRecord } from './types';

/** Return the records that `response` changes, given the `sentChanges` that it answers. */
export function mergeSyncResponse(
  getRecord: (id: string) => WordRecord | undefined,
  sentChanges: WordChange[],
  response: Pick<SyncResponse, 'changes' | 'rejected'>,
): WordRecord[] {
  const changedRecords = new Map<string, WordRecord>();
  const rejectedIds = new Set(response.rejected.map(({ id }) => id));

  for (const { id, word } of sentChanges) {
    const record = getRecord(id);
    // A word is replaced on every change, so the same object means unchanged since it was sent.
    if (record?.word === word && !rejectedIds.has(id)) {
      changedRecords.set(id, { ...record, isDirty: false });
    }
  }

  for (const { id, word } of response.changes) {
    const record = changedRecords.get(id) ?? getRecord(id);
    const isApplicable = word === null ? record !== undefined : !record?.isDirty;
    if (!isApplicable) continue;
    const hasSameImage = word !== null && word.imageId === record?.word?.imageId;
    const imagePath = hasSameImage ? record.imagePath : null;
    changedRecords.set(id, { id, word, imagePath, isDirty: false });
  }

  return [...changedRecords.values()];
}
