import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { Text } from '../content/Text';
import { ErrorBoundary } from './ErrorBoundary';

function Content({ getText }) {
  return <Text>{getText()}</Text>;
}

test('renders the content again after Retry', async () => {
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
  getText.mockImplementation(() => 'Library');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Library')).toBeVisible();
});
