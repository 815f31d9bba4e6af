import { expect, test } from '../support';
import {
  closeWordDetail,
  getLookupField,
  openLookup,
  pressWordDetailButton,
  submitLookup,
  waitForEntry,
} from '../support/lookup';

test('empty and invalid', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await openLookup(page, t);
  await expect(page.getByText(t('lookup:empty.title'))).toBeVisible();
  await captureScreen('lookup-empty');

  await submitLookup(page, t, 'pomme de terre');
  await expect(page.getByText(t('lookup:termErrors.hasSpace'))).toBeVisible();
  await captureScreen('lookup-invalid');
});

test('recent, offline and deferred', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ usage: { lookups: 2 } });
  for (const term of ['poireau', 'flâner', 'dépaysement', 'mijoter']) {
    await submitLookup(page, t, term);
    await waitForEntry(page, t);
    if (term === 'mijoter') await pressWordDetailButton(page, t, 'actions.save');
    await closeWordDetail(page, t);
  }

  await network.goOffline();
  await submitLookup(page, t, 'écluse');
  await captureScreen('lookup-offline');

  for (const term of ['hors-d’œuvre', 'écluse']) {
    await getLookupField(page, t).fill(term);
    await page.getByRole('button', { name: t('lookup:deferred.addTerm', { term }) }).click();
    await expect(getLookupField(page, t)).toBeEmpty();
  }
  await network.goOnline();
  await getLookupField(page, t).blur();
  await expect(page.getByText(t('errors.offline.title'))).toBeHidden();
  await captureScreen('lookup-recent');

  await page.getByText(t('lookup:deferred.count', { count: 2 })).click();
  await captureScreen('lookup-deferred');
});

test('read-only', async ({ app, page, t, captureScreen }) => {
  await app.open({ profiles: [{}, { name: 'Jonas' }], activeProfileIndex: 1 });
  await openLookup(page, t);
  await captureScreen('lookup-read-only');

  await submitLookup(page, t, 'écluse');
  await expect(page.getByRole('button', { name: t('lookup:deferred.add') })).toBeVisible();
  await captureScreen('word-read-only');
});
