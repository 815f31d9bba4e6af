import { renderHook, waitFor } from '@testing-library/react-native';

import { createFakePorts } from '../testing/fakePorts';
import { PortsProvider } from './PortsProvider';
import { useFileUri } from './useFileUri';

async function renderUseFileUri(initialPath: string | null) {
  const ports = createFakePorts();
  await ports.files.storePhoto('file:///cache/photo.jpg', 'desk.jpg');
  const hook = renderHook(useFileUri, {
    initialProps: initialPath,
    wrapper: ({ children }) => <PortsProvider ports={ports}>{children}</PortsProvider>,
  });
  await waitFor(() => expect(hook.result.current).toBeDefined());
  return { ...hook, ports };
}

test.each([
  ['desk.jpg', 'file:///documents/desk.jpg'],
  ['missing.jpg', null],
  [null, null],
])('resolves %s to %s', async (path, expectedUri) => {
  const { result } = await renderUseFileUri(path);

  expect(result.current).toBe(expectedUri);
});

test("does not return the previous path's URI while a new path resolves", async () => {
  const { result, rerender, ports } = await renderUseFileUri('desk.jpg');
  ports.files.resolveUri.mockReturnValue(new Promise(() => {}));

  rerender('cafe.jpg');

  expect(result.current).toBeUndefined();
});
