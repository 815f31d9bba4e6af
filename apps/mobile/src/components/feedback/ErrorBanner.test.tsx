import { act, screen } from '@testing-library/react-native';

import { storeAccount } from '../../api/account';
import { ApiError } from '../../api/ApiError';
import { StorageError } from '../../storage/StorageError';
import { buildAccount } from '../../testing/factories';
import { renderScreen } from '../../testing/renderScreen';
import { ErrorBanner } from './ErrorBanner';

const quotaError = new ApiError('quota_exceeded', {
  quota: 'scenes',
  resetsAt: new Date(2100, 0, 2).toISOString(),
});

test.each([
  [new ApiError('offline'), "You're offline"],
  [new ApiError('provider_timeout'), 'That took too long'],
  [new ApiError('provider_error'), 'Something went wrong, try again'],
  [new StorageError('words', null), 'Couldn’t use this phone’s storage'],
  [new TypeError('undefined is not a function'), 'Something went wrong, try again'],
])('titles %s', (error, expectedTitle) => {
  renderScreen(<ErrorBanner error={error} />);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('names the quota and its reset time', () => {
  renderScreen(<ErrorBanner error={quotaError} />);

  expect(screen.getByText('No scenes left today')).toBeVisible();
  expect(screen.getByText(/More arrive at midnight/)).toBeVisible();
});

test('opens Plans from a quota error', async () => {
  const { user, navigationActions } = renderScreen(<ErrorBanner error={quotaError} />);

  await user.press(screen.getByRole('button', { name: 'See plans' }));

  expect(navigationActions).toMatchObject([{ name: 'Plans' }]);
});

test.each([
  ['an upgrade', quotaError, { plan: 'pro' }],
  ['an upgrade of a read-only profile', new ApiError('profile_read_only'), { plan: 'pro' }],
  ['the daily reset', quotaError, { resetsAt: new Date(2100, 0, 3).toISOString() }],
])('offers Retry after %s', async (_, error, accountChanges) => {
  renderScreen(<ErrorBanner error={error} onRetry={jest.fn()} />);

  await act(() => storeAccount(buildAccount(accountChanges)));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a spent Pro quota stays spent', () => {
  renderScreen(<ErrorBanner error={quotaError} />, { account: buildAccount({ plan: 'pro' }) });

  expect(screen.getByText('No scenes left today')).toBeVisible();
});

test('offers no retry when the same request would fail again', () => {
  renderScreen(<ErrorBanner error={new ApiError('word_not_found')} onRetry={jest.fn()} />);

  expect(screen.queryByRole('button')).toBeNull();
});
