import { File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

import { decodeImageBase64 } from '../../platform/decodeImageBase64';
import { MAX_IMAGE_BASE64_LENGTH, type ImageStore, type ImageWriteResult } from '../../platform/ImageStore';
import { deleteIfPresent } from '../deleteIfPresent';
import { getErrorCode } from '../getErrorCode';

import { getImageDirectory, getImageFile, getImageRootDirectory, IMAGE_SIZES_PX } from './imageFiles';
import { saveImageSizes } from './saveImageSizes';

const MAX_EXPORTED_FILE_BYTES = (MAX_IMAGE_BASE64_LENGTH / 4) * 3;

async function pickImage(imageId: string): Promise<ImageWriteResult | 'canceled'> {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  let cachedFile: File | undefined;
  try {
    // At a quality of 1 the picker copies the file to the cache. Any other value decodes it at full size.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    if (!assets?.[0]) {
      return 'canceled';
    }
    // Without a media type, `uri` is the user's original, which must not be deleted.
    if (assets[0].type !== 'image') {
      return 'unreadable';
    }
    cachedFile = new File(assets[0].uri);
    return await saveImageSizes(imageId, cachedFile);
  } catch (error) {
    // The picker reports a source that it cannot open, such as an offline cloud photo, as a failed write.
    if (getErrorCode(error) === 'ERR_FAILED_TO_WRITE_FILE') {
      return 'unreadable';
    }
    throw error;
  } finally {
    if (cachedFile) {
      deleteIfPresent(cachedFile);
    }
  }
}

async function writeImageBase64(imageId: string, base64: string): Promise<ImageWriteResult> {
  const bytes = decodeImageBase64(base64);
  if (!bytes) {
    return 'unreadable';
  }
  const cachedFile = new File(Paths.cache, `imported-image-${nanoid()}`);
  try {
    await cachedFile.write(bytes);
    return await saveImageSizes(imageId, cachedFile);
  } finally {
    deleteIfPresent(cachedFile);
  }
}

async function readImageBase64(imageId: string): Promise<string | null> {
  const files = IMAGE_SIZES_PX.map((_sizePx, index) => getImageFile(imageId, index + 1));
  return files.findLast((file) => file.exists && file.size <= MAX_EXPORTED_FILE_BYTES)?.base64() ?? null;
}

async function listImageIds(): Promise<string[]> {
  const rootDirectory = getImageRootDirectory();
  return rootDirectory.exists ? rootDirectory.list().map((entry) => entry.name) : [];
}

export function createAndroidImageStore(): ImageStore {
  return {
    pickImage,
    writeImageBase64,
    readImageBase64,
    getImageUri: (imageId, imageScale) => getImageFile(imageId, imageScale).uri,
    listImageIds,
    deleteImage: async (imageId) => deleteIfPresent(getImageDirectory(imageId)),
  };
}
