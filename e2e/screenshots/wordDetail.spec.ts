import { expect, test } from '../support';

test('entry, editor and report', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open();
  await lookup.scanPage();
  await lookup.tapWord('mijotée');
  await lookup.waitForEntry();
  await captureScreen('word-entry');

  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();
  await captureScreen('word-translated');

  await lookup.pressButton('actions.save');
  await expect(lookup.sheet.getByText(t('wordDetail:saved'))).toBeVisible();
  await captureScreen('word-saved');

  await lookup.pressButton('wordDetail:editor.open');
  await page.getByRole('checkbox', { name: 'bœuf' }).click();
  await captureScreen('word-editor');

  await page.getByRole('button', { name: t('wordDetail:editor.submit'), exact: true }).click();
  await lookup.waitForEntry();
  await lookup.pressButton('wordDetail:report');
  await page.getByRole('radio', { name: t('report:reasons.incorrect') }).click();
  await captureScreen('report');

  await page.getByRole('textbox', { name: t('report:comment') }).fill('It means simmered beef.');
  const backdrop = page.getByRole('button', { name: t('actions.close') }).last();
  await backdrop.click({ position: { x: 20, y: 20 } });
  await expect(page.getByText(t('report:discard.title'))).toBeVisible();
  await captureScreen('report-discard');
});

test('another meaning', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'de' }] });
  await lookup.scanPage();
  await lookup.tapWord('Schloss', 1);
  await lookup.pressButton('actions.save');
  await lookup.closeSheet();

  await lookup.tapWord('Schloss', 2);
  await expect(page.getByText(t('wordDetail:savedNotice.otherSentence'))).toBeVisible();
  await captureScreen('word-saved-from-another-sentence');

  await lookup.pressButton('wordDetail:explainInSentence');
  await expect(page.getByText(t('wordDetail:saveAnotherMeaning'))).toBeVisible();
  await captureScreen('word-another-meaning');
  await lookup.closeSheet();

  await lookup.submit('Schloss');
  await expect(page.getByText(t('wordDetail:savedNotice.typed'))).toBeVisible();
  await captureScreen('word-typed-and-saved');
});

test('image', async ({ page, app, lookup, network, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'sv', level: 'A1' }] });
  await lookup.submit('igelkott');
  const release = await network.holdRequests('/images/*');
  await lookup.pressButton('wordDetail:image.generate');
  await expect(page.getByText(t('wordDetail:image.pending'))).toBeVisible();
  await captureScreen('word-image-pending');

  release();
  const name = t('wordDetail:image.label', { term: 'igelkott' });
  await expect(page.getByRole('img', { name })).toBeVisible({ timeout: 60_000 });
  await captureScreen('word-image');
});

test('corrected, and no images left', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ usage: { images: 2 } });
  await lookup.submit('mijotter');
  await lookup.waitForEntry();
  await captureScreen('word-corrected');
  await lookup.closeSheet();

  await lookup.submit('écluse');
  await lookup.pressButton('wordDetail:image.generate');
  await expect(page.getByText(t('quotaExceeded.images'))).toBeVisible();
  await captureScreen('word-image-quota');
});

test('same language, and a refused image', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'en' }] });
  await lookup.submit('trivet');
  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();
  await captureScreen('word-same-language');
  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();

  await page.route('**/images/*', (route) => route.fulfill({ json: { status: 'refused' } }));
  await lookup.pressButton('wordDetail:image.generate');
  await expect(page.getByText(t('wordDetail:image.refused'))).toBeVisible();
  await captureScreen('word-image-refused');
});

test('scene word', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ scenes: ['desk'] });
  await page.getByRole('tab', { name: t('tabs.library') }).click();
  await page.getByRole('tab', { name: t('library:segments.scenes'), exact: true }).click();
  await page.getByText('Au bureau').click();
  await page
    .getByRole('button', { name: /étagère/ })
    .first()
    .click();
  await lookup.waitForEntry();
  await captureScreen('word-from-scene');
});
