import { screen } from '@testing-library/react-native';

import { buildSelection } from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { TermEditorScreen } from './TermEditorScreen';

function renderEditor(term, text) {
  const selection = buildSelection({ term, context: { text, startIndex: text.indexOf(term) } });
  return renderScreen(<TermEditorScreen />, { params: { selection } });
}

async function replaceTerm(user, term) {
  await user.paste(screen.getByLabelText('Word or phrase'), term);
}

test('corrects a misread word in its sentence too', async () => {
  const { user, navigationActions } = renderEditor('rnijotée', 'Joue rnijotée au vin');

  await replaceTerm(user, ' mijotée ');
  await user.press(screen.getByRole('button', { name: 'Look up' }));

  const context = { text: 'Joue mijotée au vin', startIndex: 5 };
  expect(navigationActions).toMatchObject([
    { name: 'WordDetail', params: { selection: { term: 'mijotée', context } } },
  ]);
});

test('makes a phrase from tapped neighbours', async () => {
  const { user, navigationActions } = renderEditor('de', 'Une pomme de terre cuite');

  await user.press(screen.getByRole('checkbox', { name: 'terre' }));
  await user.press(screen.getByRole('checkbox', { name: 'pomme' }));
  await user.press(screen.getByRole('button', { name: 'Look up' }));

  expect(navigationActions).toMatchObject([
    { params: { selection: { term: 'pomme de terre', context: { startIndex: 4 } } } },
  ]);
});

test('keeps a correction when a neighbour is tapped', async () => {
  const { user } = renderEditor('pornme', 'Une pornme de terre');

  await replaceTerm(user, 'pomme');
  await user.press(screen.getByRole('checkbox', { name: 'terre' }));

  expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('pomme de terre');
});

test.each([
  ['  ', 'Type a word first.'],
  ['23 €', 'A word needs at least one letter.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('refuses "%s"', async (term, message) => {
  const { user, navigationActions } = renderEditor('pomme', 'Une pomme');

  await replaceTerm(user, term);
  await user.press(screen.getByRole('button', { name: 'Look up' }));

  expect(await screen.findByText(message)).toBeVisible();
  expect(navigationActions).toEqual([]);
});
