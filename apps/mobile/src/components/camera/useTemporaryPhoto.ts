import { useEffect, useState } from 'react';

import { usePorts, type Photo } from '../../ports';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';

/** State for a photo whose file is deleted when it is replaced, and when the caller unmounts. */
export function useTemporaryPhoto(): [Photo | null, (photo: Photo | null) => void] {
  const { photos } = usePorts();
  const [photo, setPhoto] = useState<Photo | null>(null);

  useEffect(() => {
    if (!photo) return;
    return () => void photos.discard(photo.uri).catch(showErrorSnackbar);
  }, [photo, photos]);

  return [photo, setPhoto];
}
