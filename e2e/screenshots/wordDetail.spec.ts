import { expect, test } from '../support';
import { getButton, pressBackdrop } from '../support/controls';
import {
  closeWordDetail,
  getWordDetail,
  pressWordDetailButton,
  submitLookup,
  waitForEntry,
} from '../support/lookup';
import { openTextView, tapTextViewWord } from '../support/scannedPage';
import { openScene } from '../support/scenes';

test('entry, editor and report', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await openTextView(page, t);
  await tapTextViewWord(page, 'mijotée');
  await waitForEntry(page, t);
  await captureScreen('word-entry');

  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();
  await captureScreen('word-translated');

  await pressWordDetailButton(page, t, 'actions.save');
  await expect(getWordDetail(page, t).getByText(t('wordDetail:saved'))).toBeVisible();
  await captureScreen('word-saved');

  await pressWordDetailButton(page, t, 'wordDetail:editor.open');
  await page.getByRole('checkbox', { name: 'bœuf' }).click();
  await captureScreen('word-editor');

  await getButton(page, t('wordDetail:editor.submit')).click();
  await waitForEntry(page, t);
  await pressWordDetailButton(page, t, 'wordDetail:report');
  await page.getByRole('radio', { name: t('report:reasons.incorrect') }).click();
  await captureScreen('report');

  await page.getByRole('textbox', { name: t('report:comment') }).fill('It means simmered beef.');
  await pressBackdrop(page, t);
  await expect(page.getByText(t('report:discard.title'))).toBeVisible();
  await captureScreen('report-discard');
});

test('another meaning', async ({ app, page, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'de' }] });
  await openTextView(page, t);
  await tapTextViewWord(page, 'Schloss', 1);
  await pressWordDetailButton(page, t, 'actions.save');
  await closeWordDetail(page, t);

  await tapTextViewWord(page, 'Schloss', 2);
  await expect(page.getByText(t('wordDetail:savedNotice.otherSentence'))).toBeVisible();
  await captureScreen('word-saved-from-another-sentence');

  await pressWordDetailButton(page, t, 'wordDetail:explainInSentence');
  await expect(page.getByText(t('wordDetail:saveAnotherMeaning'))).toBeVisible();
  await captureScreen('word-another-meaning');
  await closeWordDetail(page, t);

  await submitLookup(page, t, 'Schloss');
  await expect(page.getByText(t('wordDetail:savedNotice.typed'))).toBeVisible();
  await captureScreen('word-typed-and-saved');
});

test('image', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'sv', level: 'A1' }] });
  await submitLookup(page, t, 'igelkott');
  const release = await network.holdRequests('/images/*');
  await pressWordDetailButton(page, t, 'wordDetail:image.generate');
  await expect(page.getByText(t('wordDetail:image.pending'))).toBeVisible();
  await captureScreen('word-image-pending');

  release();
  const name = t('wordDetail:image.label', { term: 'igelkott' });
  await expect(page.getByRole('img', { name })).toBeVisible({ timeout: 60_000 });
  await captureScreen('word-image');
});

test('corrected, and no images left', async ({ app, page, t, captureScreen }) => {
  await app.open({ usage: { images: 2 } });
  await submitLookup(page, t, 'mijotter');
  await waitForEntry(page, t);
  await captureScreen('word-corrected');
  await closeWordDetail(page, t);

  await submitLookup(page, t, 'écluse');
  await pressWordDetailButton(page, t, 'wordDetail:image.generate');
  await expect(page.getByText(t('quotaExceeded.images'))).toBeVisible();
  await captureScreen('word-image-quota');
});

test('same language, and a refused image', async ({ app, page, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'en' }] });
  await submitLookup(page, t, 'trivet');
  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();
  await captureScreen('word-same-language');
  await page.getByRole('switch', { name: t('wordDetail:translate') }).click();

  await page.route('**/images/*', (route) => route.fulfill({ json: { status: 'refused' } }));
  await pressWordDetailButton(page, t, 'wordDetail:image.generate');
  await expect(page.getByText(t('wordDetail:image.refused'))).toBeVisible();
  await captureScreen('word-image-refused');
});

test('scene word', async ({ app, page, t, captureScreen }) => {
  await app.open({ scenes: ['desk'] });
  await openScene(page, t, { title: 'Au bureau' });
  await page
    .getByRole('button', { name: /étagère/ })
    .first()
    .click();
  await waitForEntry(page, t);
  await captureScreen('word-from-scene');
});
