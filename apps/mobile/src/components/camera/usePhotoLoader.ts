import { useEffect, useRef, useState } from 'react';

import { usePorts, type Photo } from '../../ports';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';

type PhotoLoader = {
  isLoading: boolean;
  isUndecodable: boolean;
  /** `getSourceUri` captures or picks a file, and resolves to null when that is cancelled. */
  loadPhoto: (getSourceUri: () => Promise<string | null>) => Promise<void>;
  clearError: () => void;
};

/** Turn a captured or picked file into an upright photo, and pass it to `onPhoto`. */
export function usePhotoLoader(onPhoto: (photo: Photo) => void): PhotoLoader {
  const { photos } = usePorts();
  const [status, setStatus] = useState<'idle' | 'loading' | 'undecodable'>('idle');
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function decodePhoto(sourceUri: string): Promise<void> {
    const photo = await photos.createUprightCopy(sourceUri).catch(() => null);
    setStatus(photo ? 'idle' : 'undecodable');
    if (!photo) return;
    if (isMountedRef.current) onPhoto(photo);
    else await photos.discard(photo.uri);
  }

  async function loadPhoto(getSourceUri: () => Promise<string | null>): Promise<void> {
    setStatus('loading');
    try {
      const sourceUri = await getSourceUri();
      if (sourceUri) await decodePhoto(sourceUri);
      else setStatus('idle');
    } catch (error) {
      setStatus('idle');
      showErrorSnackbar(error);
    }
  }

  return {
    isLoading: status === 'loading',
    isUndecodable: status === 'undecodable',
    loadPhoto,
    clearError: () => setStatus('idle'),
  };
}
