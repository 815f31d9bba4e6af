import { expect, test } from '../support';

test('empty and invalid', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open();
  await lookup.openTab();
  await expect(page.getByText(t('lookup:empty.title'))).toBeVisible();
  await captureScreen('lookup-empty');

  await lookup.submit('pomme de terre');
  await expect(page.getByText(t('lookup:termErrors.hasSpace'))).toBeVisible();
  await captureScreen('lookup-invalid');
});

test('recent, offline and deferred', async ({ page, app, lookup, network, t, captureScreen }) => {
  await app.open({ usage: { lookups: 2 } });
  for (const term of ['poireau', 'flâner', 'dépaysement', 'mijoter']) {
    await lookup.submit(term);
    await lookup.waitForEntry();
    if (term === 'mijoter') await lookup.pressButton('actions.save');
    await lookup.closeSheet();
  }

  await network.goOffline();
  await lookup.submit('écluse');
  await captureScreen('lookup-offline');

  for (const term of ['hors-d’œuvre', 'écluse']) {
    await lookup.field.fill(term);
    await page.getByRole('button', { name: t('lookup:deferred.addTerm', { term }) }).click();
    await expect(lookup.field).toBeEmpty();
  }
  await network.goOnline();
  await lookup.field.blur();
  await expect(page.getByText(t('errors.offline.title'))).toBeHidden();
  await captureScreen('lookup-recent');

  await page.getByText(t('lookup:deferred.count', { count: 2 })).click();
  await captureScreen('lookup-deferred');
});

test('read-only', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ profiles: [{}, { name: 'Jonas' }], activeProfileIndex: 1 });
  await lookup.openTab();
  await captureScreen('lookup-read-only');

  await lookup.submit('écluse');
  await expect(page.getByRole('button', { name: t('lookup:deferred.add') })).toBeVisible();
  await captureScreen('word-read-only');
});
