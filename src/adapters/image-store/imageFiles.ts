import { Directory, File, Paths } from 'expo-file-system';

const IMAGE_ID_PATTERN = /^[\w-]+$/;

/**
 * The longest side for image scales 1 to 5. Even uncompressed, the smallest fits `MAX_IMAGE_BASE64_LENGTH`:
 * 144 × 144 × 4 bytes are 110,592 characters.
 */
export const IMAGE_SIZES_PX = [144, 192, 256, 336, 448] as const;

export function getImageRootDirectory(): Directory {
  return new Directory(Paths.document, 'button-images');
}

export function getImageDirectory(imageId: string): Directory {
  if (!IMAGE_ID_PATTERN.test(imageId)) {
    throw new RangeError(`imageId must consist of letters, digits, "_" and "-", received "${imageId}"`);
  }
  return new Directory(getImageRootDirectory(), imageId);
}

export function getImageFile(imageId: string, imageScale: number): File {
  return new File(getImageDirectory(imageId), `${imageScale}.webp`);
}
