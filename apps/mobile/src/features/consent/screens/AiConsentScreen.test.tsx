import { act, screen } from '@testing-library/react-native';

import { sendAiRequest } from '../../../api/aiRequest';
import { setActiveProfileId } from '../../../stores/activeProfile';
import { apiMock } from '../../../testing/apiMock';
import { ACCOUNT_ID, buildAccount } from '../../../testing/factories';
import { renderApp } from '../../../testing/renderApp';

async function startAiRequest() {
  const app = await renderApp({ account: buildAccount({ hasAiConsent: false }) });
  await screen.findByRole('tab', { name: 'Scan' });
  const sendRequest = jest.fn().mockResolvedValue('answer');
  let outcome;
  await act(async () => {
    outcome = sendAiRequest(sendRequest).catch((error) => error.code);
  });
  return { ...app, sendRequest, outcome };
}

test('names the provider before anything is sent', async () => {
  const { sendRequest } = await startAiRequest();

  expect(await screen.findByText(/sends this to Example AI/)).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('Allow stores consent for that provider, and the request continues', async () => {
  apiMock.onPatch('/account', { aiConsentProvider: 'Example AI' }).reply(200, buildAccount());
  const { pressControl, outcome } = await startAiRequest();

  await pressControl('Allow');

  expect(await act(() => outcome)).toBe('answer');
});

test('Not now declines the request', async () => {
  const { pressControl, outcome } = await startAiRequest();

  await pressControl('Not now');

  expect(await act(() => outcome)).toBe('consent_required');
});

test('a restart of navigation declines the request', async () => {
  const { outcome } = await startAiRequest();

  await act(() => setActiveProfileId(ACCOUNT_ID, null));

  expect(await act(() => outcome)).toBe('consent_required');
});

test('stays open with the error when consent cannot be stored', async () => {
  apiMock.onPatch('/account').networkError();
  const { pressControl, sendRequest } = await startAiRequest();

  await pressControl('Allow');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});
