import { screen } from '@testing-library/react-native';

import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import { buildProfile, PROFILE_SCOPE } from '../../../testing/factories';
import { storeSavedWords } from '../../../testing/words';
import { renderScan } from '../testing/renderScan';

const SUGGESTIONS = [
  { term: 'Raie', gloss: 'skate' },
  { term: 'oignon', gloss: 'onion' },
];

async function requestSuggestions(options = {}) {
  const result = await renderScan(options);
  await result.user.press(await screen.findByRole('button', { name: 'Suggest words' }));
  return result;
}

test('sends the page’s text and language', async () => {
  apiMock.onPost('/suggest').reply(200, { suggestions: SUGGESTIONS });

  await requestSuggestions();

  await screen.findByRole('button', { name: /skate/ });
  expect(listPostedBodies('/suggest')).toMatchObject([
    { text: 'Raie au beurre 19\nSoupe à l’oignon 8', lang: 'fr' },
  ]);
});

test('a suggestion opens Word detail with its sentence', async () => {
  apiMock.onPost('/suggest').reply(200, { suggestions: SUGGESTIONS });
  const { user, navigationActions } = await requestSuggestions();

  await user.press(await screen.findByRole('button', { name: /onion/ }));

  const context = { text: 'Soupe à l’oignon 8', startIndex: 10 };
  expect(navigationActions).toMatchObject([
    { name: 'WordDetail', params: { selection: { term: 'oignon', context } } },
  ]);
});

test('leaves out saved words', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'raie', lemma: 'raie' }]);
  apiMock.onPost('/suggest').reply(200, { suggestions: SUGGESTIONS });

  await requestSuggestions();

  await screen.findByRole('button', { name: /onion/ });
  expect(screen.queryByRole('button', { name: /skate/ })).toBeNull();
});

test('says so when every suggestion is saved', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'raie', lemma: 'raie' }]);
  apiMock.onPost('/suggest').reply(200, { suggestions: [SUGGESTIONS[0]] });

  await requestSuggestions();

  expect(await screen.findByText('You’ve saved every suggested word.')).toBeVisible();
});

test('showing the suggestions again sends no second request', async () => {
  apiMock.onPost('/suggest').reply(200, { suggestions: SUGGESTIONS });
  const { user } = await requestSuggestions();
  await screen.findByRole('button', { name: /skate/ });

  await user.press(screen.getByRole('button', { name: 'Hide suggestions' }));
  await user.press(screen.getByRole('button', { name: 'Show suggestions' }));

  expect(screen.getByRole('button', { name: /skate/ })).toBeVisible();
  expect(listPostedBodies('/suggest')).toHaveLength(1);
});

test('a retry reuses the request id', async () => {
  apiMock.onPost('/suggest').replyOnce(502, { code: 'provider_error' });
  apiMock.onPost('/suggest').reply(200, { suggestions: SUGGESTIONS });
  const { user } = await requestSuggestions();

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByRole('button', { name: /skate/ });
  const [firstRequest, secondRequest] = listPostedBodies('/suggest');
  expect(secondRequest.requestId).toBe(firstRequest.requestId);
});

test.each([
  [200, { suggestions: [] }, 'Nothing to suggest on this page'],
  [
    429,
    { code: 'quota_exceeded', quota: 'suggestions', resetsAt: '2100-01-01T00:00:00Z' },
    'No suggestions left today',
  ],
])('a %s response of %j shows "%s"', async (status, body, expectedText) => {
  apiMock.onPost('/suggest').reply(status, body);

  await requestSuggestions();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('says when the device is offline', async () => {
  await requestSuggestions({ isOnline: false });

  expect(await screen.findByText("You're offline")).toBeVisible();
});

test('a read-only profile is not offered suggestions', async () => {
  await renderScan({ profile: buildProfile({ isReadOnly: true }) });

  expect(await screen.findByText('This profile is read-only')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Suggest words' })).toBeNull();
});
