import { attempt } from 'es-toolkit/util';
import { imageDimensionsFromData } from 'image-dimensions';

/** The longest accepted side. A small file can declare billions of pixels. */
const MAX_IMAGE_SIZE_PX = 4096;

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  // `Uint8Array.from(binary)` allocates for each byte, which makes an import several times slower.
  return new Uint8Array(binary.length).map((_byte, index) => binary.charCodeAt(index));
}

/**
 * The input check of `ImageStore.writeImageBase64`. Returns the file's bytes, or null if `base64` is malformed, has no
 * image header or declares more than `MAX_IMAGE_SIZE_PX`. Decodes no pixels.
 */
export function decodeImageBase64(base64: string): Uint8Array | null {
  const [, bytes] = attempt(() => decodeBase64(base64));
  const dimensions = bytes && imageDimensionsFromData(bytes);
  return dimensions && Math.max(dimensions.width, dimensions.height) <= MAX_IMAGE_SIZE_PX ? bytes : null;
}
