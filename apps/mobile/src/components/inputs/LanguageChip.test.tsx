import { screen } from '@testing-library/react-native';

import { StorageError } from '../../storage/StorageError';
import { renderScreen } from '../../testing/renderScreen';
import { LanguageChip } from './LanguageChip';

async function chooseSwedish(onChange) {
  const { user } = renderScreen(<LanguageChip value="fr" onChange={onChange} />);
  await user.press(screen.getByRole('button', { name: 'Language: French' }));
  await user.press(await screen.findByRole('radio', { name: 'Swedish' }));
}

test('reports the chosen language', async () => {
  const onChange = jest.fn();

  await chooseSwedish(onChange);

  expect(onChange).toHaveBeenCalledWith('sv');
});

test('says so when the choice cannot be stored', async () => {
  await chooseSwedish(() => Promise.reject(new StorageError('wordLanguage', null)));

  expect(await screen.findByText('Couldn’t use this phone’s storage')).toBeOnTheScreen();
});
