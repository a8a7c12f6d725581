import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DAMAGED_PHOTO_BASE64, SAMPLE_PHOTO_BASE64 } from '../fakes/createFakeImageStore';
import type { FakePlatform } from '../fakes/createFakePlatform';

export function GalleryControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { store } = platform.imageStore;
  const galleryPhotoBase64 = useStore(store, (state) => state.galleryPhotoBase64);

  return (
    <details>
      <summary>Gallery</summary>
      <label>
        The picker returns
        <select
          value={galleryPhotoBase64 ?? ''}
          onChange={({ target }) => store.setState({ galleryPhotoBase64: target.value || null })}
        >
          <option value={SAMPLE_PHOTO_BASE64}>a photo</option>
          <option value={DAMAGED_PHOTO_BASE64}>a damaged file</option>
          <option value="">nothing</option>
        </select>
      </label>
    </details>
  );
}
