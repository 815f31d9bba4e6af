import { screen } from '@testing-library/react-native';

import { listPostedBodies } from '../../../testing/apiMock';
import { buildProfile, buildWordEntry, PROFILE_ID } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { buildSelection, MENU_ITEM } from '../../../testing/lookups';
import { renderEntry } from '../testing/renderEntry';

test.each([
  ['dictionary form', 'mijoter'],
  ['part of speech', 'verb'],
  ['pronunciation', '/mi.ʒɔ.te/'],
  ['page form', 'on the page: mijotée'],
  ['explanation', 'To cook something slowly over low heat.'],
  ['source sentence', MENU_ITEM],
  ['examples', 'Le ragoût mijote.'],
])('shows the %s', async (_name, text) => {
  await renderEntry();

  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test('hides the pronunciation under age 14', async () => {
  await renderEntry({ profile: buildProfile({ ageBand: 'child10_13' }) });

  expect(screen.queryByText('/mi.ʒɔ.te/')).toBeNull();
});

test('names the gender that the article hides', async () => {
  await renderEntry({
    entry: { lemma: 'étagère', article: 'l’', gender: 'feminine', partOfSpeech: 'noun' },
  });

  expect(screen.getByRole('heading', { name: 'l’étagère' })).toBeVisible();
  expect(screen.getByText('feminine')).toBeVisible();
});

test('says that a misspelling was corrected', async () => {
  await renderEntry({ entry: { term: 'mijottée', correctedTerm: 'mijotée' } });

  expect(screen.getByText('Showing “mijotée” instead of “mijottée”.')).toBeVisible();
});

test('Translate reveals the translations without a request', async () => {
  const { user } = await renderEntry({ entry: { contextTranslation: 'Slow-cooked beef cheek' } });
  expect(screen.queryByText('to simmer')).toBeNull();

  await user.press(screen.getByRole('switch', { name: 'Translate' }));

  expect(await screen.findByText('to simmer')).toBeVisible();
  expect(screen.getByText('Slow-cooked beef cheek')).toBeVisible();
  expect(screen.getByText('The stew is simmering.')).toBeVisible();
  expect(listPostedBodies('/explain')).toHaveLength(1);
});

test('remembers Translate for the next word', async () => {
  const { user } = await renderEntry();
  await user.press(screen.getByRole('switch', { name: 'Translate' }));
  screen.unmount();

  await renderEntry();

  expect(screen.getByRole('switch', { name: 'Translate' })).toBeChecked();
});

test('Translate links to the profile when both languages are equal', async () => {
  const profile = buildProfile({ explainLang: 'fr' });
  const entry = { explainLang: 'fr', translation: null };
  const { user, navigationActions } = await renderEntry({ entry, profile });

  await user.press(screen.getByRole('switch', { name: 'Translate' }));
  await user.press(screen.getByRole('button', { name: 'Change explanation language' }));

  expect(screen.getByText('Nothing to translate')).toBeVisible();
  expect(navigationActions).toMatchObject([
    { name: 'ProfileForm', params: { profileId: PROFILE_ID } },
  ]);
});

test('Translate drops that link once the profile has another explanation language', async () => {
  const profile = buildProfile({ explainLang: 'tr' });
  const { user } = await renderEntry({ entry: { explainLang: 'fr', translation: null }, profile });

  await user.press(screen.getByRole('switch', { name: 'Translate' }));

  expect(screen.getByText(/This word keeps its explanation/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Change explanation language' })).toBeNull();
});

test.each([
  ['mijoter', 'fr'],
  ['To cook something slowly over low heat.', 'en'],
  ['Le ragoût mijote.', 'fr'],
])('speaks "%s" in its own language', async (text, language) => {
  const { user, ports } = await renderEntry();

  await user.press(screen.getByRole('button', { name: `Listen: ${text}` }));

  expect(ports.speech.speak).toHaveBeenCalledWith(text, language);
});

test('says that the phone has no voice for the language', async () => {
  const ports = createFakePorts({ speech: { speak: async () => 'noVoice' } });
  const { user } = await renderEntry({ ports });

  await user.press(screen.getByRole('button', { name: 'Listen: mijoter' }));

  expect(await screen.findByText(/no French voice/)).toBeVisible();
});

test.each([
  ['Edit word or phrase', 'TermEditor', { selection: buildSelection() }],
  ['Report this explanation', 'Report', { contentType: 'explanation', entry: buildWordEntry() }],
])('"%s" opens %s', async (label, name, params) => {
  const { user, navigationActions } = await renderEntry();

  await user.press(screen.getByRole('button', { name: label }));

  expect(navigationActions).toMatchObject([{ name, params }]);
});
