import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { renderScreen } from '../../testing/renderScreen';
import { Text } from '../content/Text';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function Content({ getText }) {
  return <Text>{getText()}</Text>;
}

function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const { user } = renderScreen(
    <ErrorBoundary>
      <Content getText={getText} />
    </ErrorBoundary>,
  );
  return { user, getText };
}

test('hides the splash screen, which would cover the error', () => {
  renderFailingContent();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('renders the content again after Retry', async () => {
  const { user, getText } = renderFailingContent();
  getText.mockImplementation(() => 'Library');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Library')).toBeVisible();
});
