import { expect, test } from '../support';
import {
  CHILD_INDEX,
  enterPin,
  FAMILY,
  getProfileTile,
  openProfilePicker,
} from '../support/accountScreens';

test('choosing a PIN', async ({ app, page, captureScreen }) => {
  await app.open({ ...FAMILY, parentPin: null, activeProfileIndex: null });
  await enterPin(page, '12');
  await captureScreen('parent-pin-create');

  await enterPin(page, '34');
  await captureScreen('parent-pin-repeat');

  await enterPin(page, '4321');
  await captureScreen('parent-pin-mismatch');
});

test('entering the PIN', async ({ app, page, t, captureScreen }) => {
  await app.open({ ...FAMILY, activeProfileIndex: CHILD_INDEX });
  await openProfilePicker(page, t, 'Deniz');
  await getProfileTile(page, 'Elif').click();
  await enterPin(page, '00');
  await captureScreen('parent-pin');

  await enterPin(page, '00');
  await expect(page.getByText(t('parentPin:wrongPin', { count: 4 }))).toBeVisible();
  await captureScreen('parent-pin-wrong');

  for (const pin of ['1111', '2222', '3333', '4444']) await enterPin(page, pin);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('parent-pin-blocked');
});
