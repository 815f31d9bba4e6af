import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../testing/apiMock';
import { buildAccount, buildProAccount } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { renderScreen } from '../../../testing/renderScreen';
import { PlansScreen } from './PlansScreen';

const UPGRADE = { name: 'Upgrade · €4.99 / month' };
const RESTORE = { name: 'Restore purchases' };
const USAGE = { lookups: 6, scenes: 3, turns: 12, suggestions: 1, images: 0 };

function renderPlans(billing = {}, options = {}) {
  return renderScreen(<PlansScreen />, { ports: createFakePorts({ billing }), ...options });
}

test('shows the usage of a quota against the server’s limit', async () => {
  renderPlans({}, { account: buildAccount({ usage: USAGE }) });

  expect(await screen.findByRole('progressbar', { name: 'Tutor turns' })).toHaveAccessibilityValue({
    now: 12,
    max: 40,
  });
});

test('shows no usage from before the last reset while offline', async () => {
  const account = buildAccount({ usage: USAGE, resetsAt: '2020-01-01T00:00:00Z' });
  renderPlans({}, { account, isOnline: false });

  expect(await screen.findByText('These numbers may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

test('states the store’s price and renewal terms', async () => {
  renderPlans({ getOffer: async () => ({ price: '39,99 €', period: 'year' }) });

  expect(
    await screen.findByText(/renews for 39,99 € every year until you cancel/),
  ).toBeOnTheScreen();
});

test('shows the expiry and no upgrade on Pro', async () => {
  renderPlans({}, { account: buildProAccount({ planExpiresAt: '2099-02-10T12:00:00Z' }) });

  await screen.findByText(/changed or cancelled in your phone’s store/);

  expect(screen.getByText('Active until 10 February 2099')).toBeOnTheScreen();
  expect(screen.queryByRole('button', UPGRADE)).toBeNull();
});

test.each([UPGRADE, RESTORE])('$name shows Pro once the server grants it', async (button) => {
  apiMock.onPost('/purchases', { purchaseToken: 'purchase-token' }).reply(200, buildProAccount());
  const { user } = renderPlans();

  await user.press(await screen.findByRole('button', button));

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(screen.getByText('0 of 300')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the payment'],
  ['pending', 'Waiting for the store'],
  ['unavailable', 'The store isn’t available'],
])('reports a purchase that is %s', async (status, title) => {
  const { user } = renderPlans({ purchase: async () => ({ status }) });

  await user.press(await screen.findByRole('button', UPGRADE));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const { user } = renderPlans({ restore: async () => ({ status: 'nothingToRestore' }) });

  await user.press(screen.getByRole('button', RESTORE));

  expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
});

test('says when the store sells nothing', async () => {
  renderPlans({ getOffer: async () => null });

  expect(await screen.findByText('Purchases aren’t available yet.')).toBeOnTheScreen();
});

test('asks the store again after it failed to give a price', async () => {
  const getOffer = jest
    .fn()
    .mockRejectedValueOnce(new Error('Store timeout'))
    .mockResolvedValue({ price: '€4.99', period: 'month' });
  const { user } = renderPlans({ getOffer });

  await user.press(await screen.findByRole('button', { name: 'Get the price again' }));

  expect(await screen.findByRole('button', UPGRADE)).toBeOnTheScreen();
});

test('points to Restore when only the store knows of a subscription', async () => {
  renderPlans({ getPlan: async () => 'pro' });

  expect(await screen.findByText('Your store account has Pro')).toBeOnTheScreen();
});

test('stays on the free plan when the server rejects the purchase', async () => {
  apiMock.onPost('/purchases').reply(422, { code: 'purchase_invalid' });
  const { user } = renderPlans();

  await user.press(screen.getByRole('button', RESTORE));

  expect(await screen.findByText('This purchase can’t be used here')).toBeOnTheScreen();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('sends a purchase again, without buying again, after its request failed', async () => {
  apiMock.onPost('/purchases').networkErrorOnce();
  apiMock.onPost('/purchases').replyOnce(200, buildProAccount());
  const { user, ports } = renderPlans();
  await user.press(await screen.findByRole('button', UPGRADE));

  await user.press(await screen.findByRole('button', { name: 'Activate Pro' }));

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(ports.billing.purchase).toHaveBeenCalledTimes(1);
});

test('starts no purchase while offline', async () => {
  const { user, ports } = renderPlans({}, { isOnline: false });

  await user.press(await screen.findByRole('button', UPGRADE));

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(ports.billing.purchase).not.toHaveBeenCalled();
});
