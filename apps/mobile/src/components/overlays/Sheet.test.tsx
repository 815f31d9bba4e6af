import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { Button } from '../buttons/Button';
import { Text } from '../content/Text';
import { Sheet } from './Sheet';

test('shows its content and its footer', () => {
  renderScreen(
    <Sheet label="Word" footer={<Button label="Save" />}>
      <Text>mijoter</Text>
    </Sheet>,
  );

  expect(screen.getByText('mijoter')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

test.each([true, false])('goes back on Close when canDragToClose is %s', async (canDragToClose) => {
  const { user, navigationActions } = renderScreen(
    <Sheet label="Word" canDragToClose={canDragToClose}>
      <Text>mijoter</Text>
    </Sheet>,
  );

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(navigationActions).toEqual([{ name: 'GO_BACK' }]);
});
