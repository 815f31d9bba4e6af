import { useEffect, useState } from 'react';

import { usePorts } from './PortsProvider';

/**
 * Returns the displayable URI of a stored file: undefined while it is resolved, and null when
 * `path` is null or the file is missing.
 */
export function useFileUri(path: string | null): string | null | undefined {
  const { files } = usePorts();
  const [resolved, setResolved] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    void files.resolveUri(path).then((uri) => {
      if (isCurrent) setResolved({ path, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  if (path === null) return null;
  // A recycled list row must not show the previous row's file.
  return resolved?.path === path ? resolved.uri : undefined;
}
