import type { Product, Schemas } from '@tendero/api';
import { useState } from 'react';

import { useApi } from '../../auth/SessionProvider';
import { useAdapters } from '../../device/adapters';
import { createIdempotencyKey } from '../../queries/idempotency';
import { usePhotoRequests } from '../../queries/products';

export const MAX_PHOTO_COUNT = 5;

export interface DraftPhoto {
  /** The storage path of a stored photo, or the idempotency key of one that is not uploaded yet. */
  key: string;
  uri: string;
  isStored: boolean;
}

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

/** Holds the form's changes to a product's photos until savePhotos sends them. */
export const usePhotoDraft = (storedPhotos: Schemas['Photo'][] = []) => {
  const api = useApi();
  const adapters = useAdapters();
  const requests = usePhotoRequests();
  const [addedPhotos, setAddedPhotos] = useState<DraftPhoto[]>([]);
  const [confirmedPhotos, setConfirmedPhotos] = useState(storedPhotos);
  const [removedPaths, setRemovedPaths] = useState<string[]>([]);
  const [coverKey, setCoverKey] = useState<string>();
  const [isResizing, setIsResizing] = useState(false);
  const [uploadPercent, setUploadPercent] = useState<number>();

  // After an upload whose response is late or lost, `storedPhotos` has a photo that is still in `addedPhotos`.
  const shownStoredPhotos = addedPhotos.length > 0 ? confirmedPhotos : storedPhotos;
  const keptPhotos = shownStoredPhotos
    .filter(({ path }) => !removedPaths.includes(path))
    .map(({ path, thumbnail_url }) => ({ key: path, uri: api.resolveMediaUrl(thumbnail_url), isStored: true }));
  const photos = [...keptPhotos, ...addedPhotos].sort(
    (left, right) => Number(right.key === coverKey) - Number(left.key === coverKey),
  );

  const addPhoto = async (originalUri: string): Promise<void> => {
    setIsResizing(true);
    const uri = await adapters.photos.resizePhoto(originalUri).finally(() => setIsResizing(false));
    const photo = { key: createIdempotencyKey(), uri, isStored: false };
    setConfirmedPhotos(shownStoredPhotos);
    setAddedPhotos((current) => [...current, photo]);
  };

  const removePhoto = ({ key, isStored }: DraftPhoto): void => {
    if (isStored) setRemovedPaths((current) => [...current, key]);
    setAddedPhotos((current) => current.filter((photo) => photo.key !== key));
    setCoverKey((current) => (current === key ? undefined : current));
  };

  const uploadPhoto = async (productId: string, photo: DraftPhoto, index: number): Promise<string | undefined> => {
    const onProgress = (fraction: number) => setUploadPercent((100 * (index + fraction)) / addedPhotos.length);
    onProgress(0);
    const part = await adapters.files.createUploadPart({ uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' });
    const product = await requests.uploadPhoto(productId, part, { idempotencyKey: photo.key, onProgress });
    setConfirmedPhotos(product.photos);
    removePhoto(photo);
    return product.photos.at(-1)?.path;
  };

  /** Each finished step leaves the draft, so a retry after a failure repeats none. */
  const savePhotos = async ({ id: productId }: Product): Promise<void> => {
    for (const path of removedPaths) await requests.removePhoto(productId, path);
    setConfirmedPhotos((current) => current.filter(({ path }) => !removedPaths.includes(path)));
    setRemovedPaths([]);

    let coverPath = coverKey;
    for (const [index, photo] of addedPhotos.entries()) {
      const path = await uploadPhoto(productId, photo, index);
      if (photo.key === coverPath) coverPath = path;
      setCoverKey(coverPath);
    }

    if (coverPath) await requests.setCoverPhoto(productId, coverPath);
    setCoverKey(undefined);
  };

  return {
    photos,
    uploadPercent,
    isResizing,
    hasChanges: addedPhotos.length > 0 || removedPaths.length > 0 || coverKey !== undefined,
    addPhoto,
    removePhoto,
    setCoverPhoto: (photo: DraftPhoto): void => setCoverKey(photo.key),
    savePhotos,
  };
};
