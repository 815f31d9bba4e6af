import { expect, test } from '../support';
import { getProfileTile, openPlans } from '../support/accountScreens';
import { getButton, getHeading } from '../support/controls';
import { submitLookup, waitForEntry } from '../support/lookup';

test('upgrading makes a read-only profile writable', async ({ app, page }) => {
  await app.open({ profiles: [{}, { name: 'Jonas' }], activeProfileIndex: null });
  await expect(getProfileTile(page, 'Jonas')).toContainText('Read-only');

  await getButton(page, 'See plans').click();
  await getButton(page, /^Upgrade/).click();
  await expect(getHeading(page, 'Pro plan')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getProfileTile(page, 'Jonas')).not.toContainText('Read-only');
});

test('a lookup that the quota refused continues after upgrading', async ({ app, page, t }) => {
  await app.open({ usage: { lookups: 20 } });
  await submitLookup(page, t, 'écluse');

  await getButton(page, 'See plans').click();
  await getButton(page, /^Upgrade/).click();
  await expect(getHeading(page, 'Pro plan')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Retry').click();

  await waitForEntry(page, t);
});

test('a purchase that the server did not receive is sent at the next launch', async ({
  app,
  page,
  network,
  t,
}) => {
  const { api } = await app.open();
  const stopFailing = await network.failRequests('/purchases', 503, {
    code: 'service_unavailable',
  });
  await openPlans(page, t);
  await getButton(page, /^Upgrade/).click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await stopFailing();
  await app.restart();

  await expect.poll(() => api.getAccount()).toMatchObject({ plan: 'pro' });
});

test('restoring a forged purchase changes nothing', async ({ app, page, t }) => {
  const { api } = await app.open({ controls: { purchaseToken: 'forged' } });
  await openPlans(page, t);

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText(t('plans:status.invalid.title'))).toBeVisible();
  expect(await api.getAccount()).toMatchObject({ plan: 'free' });
});
