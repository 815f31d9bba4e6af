import { createAccount, expect, test } from '../support';
import { pressTopmostButton } from '../support/controls';
import {
  getChips,
  openScene,
  openSceneList,
  PHOTO_SIZES,
  resizeStoredPhotos,
  serveCrowdedScene,
} from '../support/scenes';

test('a scene and its dialogs', async ({ app, page, t, captureScreen }) => {
  async function chooseMenuAction(name: string) {
    await pressTopmostButton(page, t('actions.more'));
    await pressTopmostButton(page, name);
  }
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openScene(page, t, scenes[0]);
  await page.getByRole('checkbox').first().click();
  await getChips(page, t).first().scrollIntoViewIfNeeded();
  await captureScreen('scene');

  await pressTopmostButton(page, t('actions.more'));
  await captureScreen('scene-menu');
  await pressTopmostButton(page, t('scenes:rename.title'));
  await page.getByRole('textbox').fill('');
  await pressTopmostButton(page, t('actions.save'));
  await captureScreen('scene-rename');
  await pressTopmostButton(page, t('actions.cancel'));

  await chooseMenuAction(t('scenes:delete.action'));
  await captureScreen('scene-delete');
  await pressTopmostButton(page, t('actions.cancel'));

  await chooseMenuAction(t('scenes:remove.action'));
  await captureScreen('scene-remove-word');
  await pressTopmostButton(page, t('scenes:remove.label', { label: 'le bocal' }));
  await captureScreen('scene-remove-word-confirm');
  await pressTopmostButton(page, t('scenes:remove.confirm'));

  await pressTopmostButton(page, t('scenes:scene.saveAll'));
  await expect(page.getByText(t('scenes:scene.added', { count: 4 }))).toBeVisible();
  await captureScreen('scene-all-saved');
});

for (const [orientation, size] of Object.entries(PHOTO_SIZES)) {
  test(`crowded chips on a ${orientation} photo`, async ({ app, page, t, captureScreen }) => {
    const account = await createAccount({ scenes: ['desk'] });
    await serveCrowdedScene(page, account.scenes[0]);
    await app.openAccount(account);
    await resizeStoredPhotos(page, size);
    await openScene(page, t, account.scenes[0]);
    await captureScreen(`scene-crowded-${orientation}`);
  });
}

test('the list with scenes', async ({ app, page, t, network, captureScreen }) => {
  const account = await createAccount({ scenes: ['park', 'cafe', 'desk'] });
  const [park, cafe, desk] = account.scenes;
  await account.api.sendReply(cafe, 'Je voudrais une tasse de café.');
  await app.openAccount({ ...account, scenes: [cafe, desk] });
  await openSceneList(page, t);
  await expect(page.getByText(t('scenes:photo.missing'))).toBeVisible();
  await captureScreen('scene-list');

  await page.getByRole('button', { name: cafe.title }).first().click();
  await page.getByRole('button', { name: t('actions.back') }).click();
  await captureScreen('scene-with-conversation');
  await page.getByRole('button', { name: t('actions.back') }).click();
  await page.getByRole('button', { name: park.title }).click();
  await captureScreen('scene-missing-photo');
  await page.getByRole('button', { name: t('actions.back') }).click();

  await network.goOffline();
  await captureScreen('scene-list-offline');
});

test('the list without scenes', async ({ app, page, t, network, captureScreen }) => {
  const stopFailing = await network.failRequests('/scenes?*', 503, { code: 'service_unavailable' });
  await app.open();
  await openSceneList(page, t);
  await expect(page.getByText(t('errors.service_unavailable.title'))).toBeVisible();
  await captureScreen('scene-list-error');

  await stopFailing();
  const release = await network.holdRequests('/scenes?*');
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await captureScreen('scene-list-loading');

  release();
  await expect(page.getByText(t('scenes:list.emptyTitle'))).toBeVisible();
  await captureScreen('scene-list-empty');
});
