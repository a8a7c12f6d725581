import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { DAMAGED_PHOTO_BASE64, SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';

import { createAndroidImageStore } from './createAndroidImageStore';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}));

const imageStore = createAndroidImageStore();

/** Each saved file has one byte for each pixel of a square image. */
function createContext(_source, { maxWidth }) {
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `resized.${format}`);
    await file.write(new Uint8Array(maxWidth ** 2));
    return { uri: file.uri };
  }
  return { renderAsync: async () => ({ saveAsync, release: jest.fn() }), release: jest.fn() };
}

async function mockPickedPhoto() {
  const file = new File(Paths.cache, 'photo.jpeg');
  await file.write('photo');
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ type: 'image', uri: file.uri }] });
  return file;
}

beforeEach(() => {
  jest.resetAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  ImageManipulator.manipulate.mockImplementation(createContext);
});

test('stores a picked photo in five sizes', async () => {
  await mockPickedPhoto();

  await imageStore.pickImage('photo');

  const sizesPx = [1, 2, 3, 4, 5].map((scale) => Math.sqrt(new File(imageStore.getImageUri('photo', scale)).size));
  expect(sizesPx).toEqual([144, 192, 256, 336, 448]);
});

test('never decodes a picked photo at its full size', async () => {
  const { uri } = await mockPickedPhoto();

  await imageStore.pickImage('photo');

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images', quality: 1 });
  expect(ImageManipulator.manipulate.mock.calls.filter(([source]) => source === uri)).toEqual([
    [uri, { maxWidth: 448, maxHeight: 448 }],
  ]);
});

test('leaves no copy of a picked photo in the cache', async () => {
  await mockPickedPhoto();

  await imageStore.pickImage('photo');

  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  ['canceled', { canceled: true, assets: null }],
  ['unreadable', { canceled: false, assets: [{ type: null, uri: 'content://downloads/1' }] }],
])('resolves to %s for the picker result %j', async (expectedResult, pickerResult) => {
  launchImageLibraryAsync.mockResolvedValue(pickerResult);

  expect(await imageStore.pickImage('photo')).toBe(expectedResult);
});

test('reports a photo that the picker cannot open as unreadable', async () => {
  launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_FAILED_TO_WRITE_FILE' }));

  expect(await imageStore.pickImage('photo')).toBe('unreadable');
});

test('stores nothing for a photo that cannot be decoded', async () => {
  await mockPickedPhoto();
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()), release: jest.fn() });

  expect(await imageStore.pickImage('photo')).toBe('unreadable');
  expect(await imageStore.listImageIds()).toEqual([]);
});

test('stores an image from base64', async () => {
  expect(await imageStore.writeImageBase64('photo', SAMPLE_PHOTO_BASE64)).toBe('saved');
  expect(await imageStore.listImageIds()).toEqual(['photo']);
});

test('refuses damaged base64 data before decoding it', async () => {
  expect(await imageStore.writeImageBase64('photo', DAMAGED_PHOTO_BASE64)).toBe('unreadable');
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('reads the largest size whose base64 fits 180,000 characters', async () => {
  await imageStore.writeImageBase64('photo', SAMPLE_PHOTO_BASE64);

  expect(atob(await imageStore.readImageBase64('photo'))).toHaveLength(336 * 336);
});

test('reads null for a deleted image', async () => {
  await imageStore.writeImageBase64('photo', SAMPLE_PHOTO_BASE64);

  await imageStore.deleteImage('photo');

  expect(await imageStore.readImageBase64('photo')).toBeNull();
});

test('ignores the deletion of a missing image', async () => {
  await expect(imageStore.deleteImage('photo')).resolves.toBeUndefined();
});

test.each(['', '..', '../photo'])('refuses the image id %j', async (imageId) => {
  await expect(imageStore.deleteImage(imageId)).rejects.toThrow(RangeError);
});
