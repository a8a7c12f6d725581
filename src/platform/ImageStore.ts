/** The most characters that `readImageBase64` returns, so that a backup with an image on every button stays small. */
export const MAX_IMAGE_BASE64_LENGTH = 180_000;

export type ImageWriteResult = 'saved' | 'unreadable';

/**
 * The app's own copies of gallery images, each in one size for each image scale. The caller chooses an unused
 * `imageId` of letters, digits, `_` and `-`. A write rejects if storage fails, and may then leave files to delete.
 */
export interface ImageStore {
  /** Opens the system photo picker, which needs no permission, and stores the chosen image. */
  pickImage: (imageId: string) => Promise<ImageWriteResult | 'canceled'>;
  /** Resolves to `unreadable` for damaged data and for whatever `decodeImageBase64` refuses. */
  writeImageBase64: (imageId: string, base64: string) => Promise<ImageWriteResult>;
  /** Returns the largest size that fits `MAX_IMAGE_BASE64_LENGTH`, or null if the image is missing. */
  readImageBase64: (imageId: string) => Promise<string | null>;
  /** `imageScale` is 1 to 5. Does not check that the image exists. */
  getImageUri: (imageId: string, imageScale: number) => string;
  listImageIds: () => Promise<string[]>;
  /** Has no effect if the image is missing. */
  deleteImage: (imageId: string) => Promise<void>;
}
