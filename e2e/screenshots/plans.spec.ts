import { expect, test } from '../support';
import { openPlans } from '../support/accountScreens';
import { getButton } from '../support/controls';

const USAGE = { lookups: 6, scenes: 3, turns: 12, suggestions: 1 };

test('buying Pro', async ({ app, page, network, t, captureScreen }) => {
  const upgradeButton = getButton(page, t('plans:upgrade.month', { price: '€4.99' }));
  async function captureStatus(status: string) {
    await expect(page.getByText(t(`plans:status.${status}.title`))).toBeVisible();
    await captureScreen(`plans-${status}`);
  }
  await app.open({ usage: USAGE });
  await openPlans(page, t);
  await expect(upgradeButton).toBeVisible();
  await captureScreen('plans-free');

  for (const purchaseStatus of ['cancelled', 'refused', 'pending'] as const) {
    await app.setControls({ purchaseStatus });
    await upgradeButton.click();
    await captureStatus(purchaseStatus);
  }

  await getButton(page, t('plans:restore')).click();
  await captureStatus('nothingToRestore');

  await app.setControls({ purchaseStatus: 'completed' });
  const stopFailing = await network.failRequests('/purchases', 503, {
    code: 'service_unavailable',
  });
  await upgradeButton.click();
  await captureStatus('unconfirmed');

  await stopFailing();
  await getButton(page, t('plans:activate')).click();
  await captureStatus('completed');
});

test('without a store, offline', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ usage: USAGE, controls: { purchaseStatus: 'unavailable' } });
  await openPlans(page, t);
  await expect(page.getByText(t('plans:notForSale'))).toBeVisible();
  await captureScreen('plans-unavailable');

  await getButton(page, t('actions.back')).click();
  await network.goOffline();
  await openPlans(page, t);
  await expect(page.getByText(t('plans:outdatedUsage'))).toBeVisible();
  await captureScreen('plans-offline');
});

test('restoring a purchase that is not valid', async ({ app, page, t, captureScreen }) => {
  await app.open({ controls: { purchaseToken: 'expired' } });
  await openPlans(page, t);
  await page.getByText(t('plans:status.restorable.title')).scrollIntoViewIfNeeded();
  await captureScreen('plans-restorable');

  await getButton(page, t('plans:restore')).click();
  await expect(page.getByText(t('plans:status.invalid.title'))).toBeVisible();
  await captureScreen('plans-invalid');
});
