import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';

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

test('goes back once when the library reports its closing twice', () => {
  const { navigationActions } = renderScreen(<Sheet label="Word">{null}</Sheet>);
  const { onClose } = screen.UNSAFE_getByType(BottomSheet).props;

  act(onClose);
  act(onClose);

  expect(navigationActions).toEqual([{ name: 'GO_BACK' }]);
});

test('dismisses the keyboard of the screen below', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderScreen(<Sheet label="Word">{null}</Sheet>);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('scrolls to its end on a resize when isPinnedToEnd is set', () => {
  renderScreen(
    <Sheet label="Report" isPinnedToEnd>
      {null}
    </Sheet>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout');

  expect(scrollView.instance.scrollToEnd).toHaveBeenCalled();
});
