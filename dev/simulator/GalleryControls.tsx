import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DAMAGED_PHOTO_BASE64, SAMPLE_PHOTO_BASE64 } from '../fakes/createFakeImageStore';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { SelectField } from './SelectField';

const PHOTO_OPTIONS = [
  { value: SAMPLE_PHOTO_BASE64, label: 'a photo' },
  { value: DAMAGED_PHOTO_BASE64, label: 'a damaged file' },
  { value: null, label: 'nothing' },
];

export function GalleryControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { store } = platform.imageStore;
  const galleryPhotoBase64 = useStore(store, (state) => state.galleryPhotoBase64);

  return (
    <details>
      <summary>Gallery</summary>
      <SelectField
        label="The picker returns"
        value={galleryPhotoBase64}
        options={PHOTO_OPTIONS}
        onChange={(value) => store.setState({ galleryPhotoBase64: value })}
      />
    </details>
  );
}
