import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { loadTemporaryCopy } from '@/api/attachments';
import { useRuntime } from '@/api/context';
import type { AttachmentEntry } from '@/models/attachment';
import type { Session } from '@/models/session';

interface PhotoSource {
  source: ImageSource | null;
  error: unknown;
}

function getRemoteSource(
  { serverUrl, token }: Session,
  photo: AttachmentEntry,
): ImageSource | null {
  if (photo.uploadState !== 'done') return null;
  return { uri: serverUrl + photo.storageUrl, headers: { Authorization: `Bearer ${token}` } };
}

/**
 * A photo that is still on the device is decrypted to a temporary copy, which is deleted on unmount.
 * The source is chosen at mount, so an upload that finishes meanwhile does not reload the photo.
 */
export function usePhotoSource(photo: AttachmentEntry): PhotoSource {
  const runtime = useRuntime();
  const [initialPhoto] = useState(photo);
  const [remoteSource] = useState(() => getRemoteSource(runtime.sessionStore.getState(), photo));
  const [localSource, setLocalSource] = useState<ImageSource | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (remoteSource) return undefined;
    const loadingCopy = loadTemporaryCopy(runtime, initialPhoto).catch(setError);
    void loadingCopy.then((copy) => copy && setLocalSource({ uri: copy.uri }));
    return () => void loadingCopy.then((copy) => copy?.deleteFile());
  }, [initialPhoto, remoteSource, runtime]);

  return { source: remoteSource ?? localSource, error };
}
