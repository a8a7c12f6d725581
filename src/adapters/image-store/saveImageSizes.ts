import { File } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

import type { ImageWriteResult } from '../../platform/ImageStore';

import { getImageDirectory, getImageFile, IMAGE_SIZES_PX } from './imageFiles';

/** Downsamples while decoding and applies the EXIF orientation. Never enlarges. The caller releases the result. */
async function loadImage(source: string | ImageRef, maxSizePx: number): Promise<ImageRef> {
  const { ImageManipulator } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(source, { maxWidth: maxSizePx, maxHeight: maxSizePx });
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveResizedImage(source: ImageRef, maxSizePx: number, outputFile: File): Promise<void> {
  const { SaveFormat } = await import('expo-image-manipulator');
  const image = await loadImage(source, maxSizePx);
  try {
    // WebP keeps transparency, and is a fraction of a PNG's size for a photo.
    const { uri } = await image.saveAsync({ format: SaveFormat.WEBP, compress: 0.9 });
    await new File(uri).move(outputFile);
  } finally {
    image.release();
  }
}

/** Decodes `sourceFile` once and writes it in each of `IMAGE_SIZES_PX`. */
export async function saveImageSizes(imageId: string, sourceFile: File): Promise<ImageWriteResult> {
  // A decoding failure has no error code of its own.
  const image = await loadImage(sourceFile.uri, Math.max(...IMAGE_SIZES_PX)).catch(() => null);
  if (!image) {
    return 'unreadable';
  }
  try {
    getImageDirectory(imageId).create({ intermediates: true });
    for (const [index, sizePx] of IMAGE_SIZES_PX.entries()) {
      await saveResizedImage(image, sizePx, getImageFile(imageId, index + 1));
    }
    return 'saved';
  } finally {
    image.release();
  }
}
