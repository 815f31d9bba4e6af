import fc from 'fast-check';

import { scheduleReview } from '../../apps/mobile/src/stores/savedWords/reviewSchedule';
import { buildWordEntry } from '../../apps/mobile/src/testing/factories';
import { createAccount, expect, test } from '../support';
import { SimulatedPhone, SYNC_OUTCOMES } from '../support/SimulatedPhone';

const EDIT_TYPES = ['save', 'save', 'knewIt', 'again', 'delete', 'deleteAndUndo'] as const;

const editArbitrary = fc.record({ type: fc.constantFrom(...EDIT_TYPES), wordIndex: fc.nat(20) });

const syncArbitrary = fc.record({
  type: fc.constant('sync' as const),
  outcome: fc.constantFrom('delivered' as const, ...SYNC_OUTCOMES),
  editInFlight: fc.option(editArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 5, arbitrary: editArbitrary },
    { weight: 4, arbitrary: syncArbitrary },
    { weight: 1, arbitrary: fc.constant({ type: 'restart' as const }) },
  ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the reader did, recorded apart from the stores. */
type Model = { savedIds: Set<string>; deletedIds: Set<string> };

async function applyEdit(phone: SimulatedPhone, edit: ValueOf<typeof editArbitrary>, model: Model) {
  const { store } = phone;
  const words = await phone.listWords();
  const word = words[edit.wordIndex % words.length];
  if (edit.type === 'save' || !word) {
    const entry = buildWordEntry({ lemma: `mot${model.savedIds.size}` });
    model.savedIds.add((await store.saveWord({ entry, sourceType: 'lookup' })).id);
  } else if (edit.type === 'delete') {
    await store.beginDeletion(word.id);
    await store.commitDeletion();
    model.deletedIds.add(word.id);
  } else if (edit.type === 'deleteAndUndo') {
    await store.beginDeletion(word.id);
    await store.undoDeletion();
  } else {
    const review = scheduleReview(word.reviewState, edit.type, new Date());
    await store.updateWord(word.id, review);
  }
}

async function listWordIds(phone: SimulatedPhone) {
  return (await phone.listWords()).map(({ id }) => id);
}

async function runSteps(phones: SimulatedPhone[], steps: ValueOf<typeof stepArbitrary>[]) {
  const model: Model = { savedIds: new Set(), deletedIds: new Set() };
  const removedIdsByPhone = phones.map(() => new Set<string>());

  for (const { phoneIndex, action } of steps) {
    const phone = phones[phoneIndex];
    const previousIds = await listWordIds(phone);
    if (action.type === 'restart') {
      phone.restart();
    } else if (action.type === 'sync') {
      const { outcome, editInFlight } = action;
      await phone.sync(outcome, async () => {
        if (editInFlight) await applyEdit(phone, editInFlight, model);
      });
    } else {
      await applyEdit(phone, action, model);
    }

    const ids = await listWordIds(phone);
    const removedIds = removedIdsByPhone[phoneIndex];
    previousIds.filter((id) => !ids.includes(id)).forEach((id) => removedIds.add(id));
    const lostIds = [...removedIds].filter((id) => !model.deletedIds.has(id));
    const returnedIds = ids.filter((id) => removedIds.has(id));
    expect({ lostIds, returnedIds }).toEqual({ lostIds: [], returnedIds: [] });
  }
  return model;
}

test('two phones converge, lose no saved word and revive no deleted word', async () => {
  test.slow();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const account = await createAccount();
    const [first, second, empty] = [1, 2, 3].map(() => new SimulatedPhone(account));

    const { savedIds, deletedIds } = await runSteps([first, second], steps);
    for (const phone of [first, second, first, empty]) await phone.sync();

    const expectedIds = [...savedIds].filter((id) => !deletedIds.has(id));
    expect((await listWordIds(empty)).sort()).toEqual(expectedIds.sort());
    expect(await first.listWords()).toEqual(await empty.listWords());
    expect(await second.listWords()).toEqual(await empty.listWords());
  });

  await fc.assert(property, { seed: 2027, numRuns: 30, includeErrorInReport: true });
});

test('an empty phone restores several pages of words with their review state', async () => {
  const words = Array.from({ length: 1100 }, (_, index) => ({
    lemma: `mot${index}`,
    reviewState: (['new', 'learning', 'known'] as const)[index % 3],
    nextReviewAt: new Date(Date.UTC(2027, 0, 1 + (index % 7), 12, 0, 0, 500)).toISOString(),
  }));
  const phone = new SimulatedPhone(await createAccount({ words }));

  await phone.sync();

  const restoredReviews = (await phone.listWords()).map(
    (word) => `${word.lemma} ${word.reviewState} ${word.nextReviewTime}`,
  );
  const expectedReviews = words.map(
    (word) => `${word.lemma} ${word.reviewState} ${Date.parse(word.nextReviewAt)}`,
  );
  expect(restoredReviews.sort()).toEqual(expectedReviews.sort());
});

test('a word that is too large for the server does not block the others', async () => {
  const account = await createAccount();
  const [phone, otherPhone] = [1, 2].map(() => new SimulatedPhone(account));
  const largeEntry = buildWordEntry({ lemma: 'grand', explanation: 'très long '.repeat(1000) });
  await phone.store.saveWord({ entry: largeEntry, sourceType: 'lookup' });
  await phone.store.saveWord({ entry: buildWordEntry({ lemma: 'petit' }), sourceType: 'lookup' });

  await phone.sync();
  await otherPhone.sync();

  expect(await otherPhone.listWords()).toMatchObject([{ lemma: 'petit' }]);
});
