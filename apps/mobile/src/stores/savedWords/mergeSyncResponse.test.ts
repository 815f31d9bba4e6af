import { buildSyncedWord } from '../../testing/factories';
import { mergeSyncResponse } from './mergeSyncResponse';

const word = buildSyncedWord({ imageId: 'image-1' });
const record = { id: 'word-1', word, imagePath: 'images/1.jpg', isDirty: false };

function mergePulledWord(localRecord, pulledWord) {
  const changes = [{ id: 'word-1', word: pulledWord }];
  return mergeSyncResponse(() => localRecord, [], { changes, rejected: [] });
}

test('a pulled word does not overwrite a dirty record', () => {
  expect(mergePulledWord({ ...record, isDirty: true }, buildSyncedWord())).toEqual([]);
});

test('a pulled word does not revive a local tombstone', () => {
  expect(mergePulledWord({ ...record, word: null, isDirty: true }, word)).toEqual([]);
});

test('a pulled tombstone overwrites a dirty record', () => {
  expect(mergePulledWord({ ...record, isDirty: true }, null)).toEqual([
    { id: 'word-1', word: null, imagePath: null, isDirty: false },
  ]);
});

test.each([
  ['image-1', 'images/1.jpg'],
  ['image-2', null],
  [null, null],
])('a pulled word with imageId %s has imagePath %s', (imageId, imagePath) => {
  expect(mergePulledWord(record, buildSyncedWord({ imageId }))).toMatchObject([{ imagePath }]);
});
