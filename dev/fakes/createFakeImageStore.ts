import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeImageBase64 } from '../../src/platform/decodeImageBase64';
import type { ImageStore, ImageWriteResult } from '../../src/platform/ImageStore';

/** A 64 × 48 px PNG of two hills. */
export const SAMPLE_PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAAAwAgMAAADcJZSMAAAACVBMVEV4vvD/0jwobkaQiQN5AAAAmklEQVR42r3PQQqDMBCFYRsoiPteIqfoEVx07pOjzDK8U9bEUeeNINRFs/MHP+YNw7/fYw7hJSGIvPkPkfk6PEU+PwZvjDHkeAcKX5qgvGVC5REZ4ACsyEFgRQ4CjCwEI+3bI6kHZaIjoycakj3REHOSBbVFRizItsgIYFsE94oj9mMmH6on7BgiOsJBY6gx4BRKDBpDjQE3whfDadlo/kgi7gAAAABJRU5ErkJggg==';

export const DAMAGED_PHOTO_BASE64 = btoa('not an image');

interface ImageStoreState {
  /** The file that the user chooses in the photo picker, or null to cancel it. */
  galleryPhotoBase64: string | null;
  base64ByImageId: Record<string, string>;
}

export interface FakeImageStore extends ImageStore {
  store: StoreApi<ImageStoreState>;
}

export function createFakeImageStore(): FakeImageStore {
  const store = createStore<ImageStoreState>(() => ({ galleryPhotoBase64: SAMPLE_PHOTO_BASE64, base64ByImageId: {} }));

  function getImages(): Record<string, string> {
    return store.getState().base64ByImageId;
  }

  async function writeImageBase64(imageId: string, base64: string): Promise<ImageWriteResult> {
    if (!decodeImageBase64(base64)) {
      return 'unreadable';
    }
    store.setState({ base64ByImageId: { ...getImages(), [imageId]: base64 } });
    return 'saved';
  }

  return {
    store,
    async pickImage(imageId) {
      const { galleryPhotoBase64 } = store.getState();
      return galleryPhotoBase64 === null ? 'canceled' : writeImageBase64(imageId, galleryPhotoBase64);
    },
    writeImageBase64,
    readImageBase64: async (imageId) => getImages()[imageId] ?? null,
    getImageUri: (imageId) => `data:image/png;base64,${getImages()[imageId] ?? ''}`,
    listImageIds: async () => Object.keys(getImages()),
    deleteImage: async (imageId) => store.setState({ base64ByImageId: omit(getImages(), [imageId]) }),
  };
}
