import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { showSnackbar } from './snackbar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function showUndoSnackbar() {
  const onPress = jest.fn();
  const onDismiss = jest.fn();
  const { user } = renderScreen(<></>);
  act(() => showSnackbar({ message: 'Deleted', action: { label: 'Undo', onPress }, onDismiss }));
  return { user, onPress, onDismiss };
}

test('dismisses a snackbar with an action after six seconds', () => {
  const { onDismiss } = showUndoSnackbar();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText('Deleted')).toBeNull();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('runs the action instead of onDismiss', async () => {
  const { user, onPress, onDismiss } = showUndoSnackbar();

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('dismisses the snackbar that a new one replaces', () => {
  const { onDismiss } = showUndoSnackbar();

  act(() => showSnackbar({ message: 'Saved' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
