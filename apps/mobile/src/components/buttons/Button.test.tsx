import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { Button } from './Button';

test('ignores presses while loading', async () => {
  const onPress = jest.fn();
  const { user } = renderScreen(<Button label="Save" isLoading onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
