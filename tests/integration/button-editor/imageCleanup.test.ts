import { SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

const PHOTO_BUTTON = createButton({ type: 'exit' }, { image: { kind: 'gallery', imageId: 'photo' } });

async function startWithPhoto() {
  const platform = await createTestPlatform();
  await platform.imageStore.writeImageBase64('photo', SAMPLE_PHOTO_BASE64);
  return startTestServices({ platform, buttons: [PHOTO_BUTTON] });
}

async function startWithPickedImage() {
  const { platform, services } = await startWithPhoto();
  const draft = services.buttonEditor.createDraft(PHOTO_BUTTON);
  const releaseDraft = draft.retainDraft();
  await draft.pickGalleryImage();
  return { platform, draft, releaseDraft, pickedImageId: draft.store.getState().button.image.imageId };
}

async function listRemainingImageIds(platform) {
  await jest.advanceTimersByTimeAsync(0);
  return platform.imageStore.listImageIds();
}

test('keeps both the stored and the picked image while a draft is open', async () => {
  const { platform, pickedImageId } = await startWithPickedImage();

  expect(await listRemainingImageIds(platform)).toEqual(['photo', pickedImageId]);
});

test('deletes the picked image of a discarded draft', async () => {
  const { platform, releaseDraft } = await startWithPickedImage();

  releaseDraft();

  expect(await listRemainingImageIds(platform)).toEqual(['photo']);
});

test('keeps only the picked image when the editor closes during the save', async () => {
  const { platform, draft, releaseDraft, pickedImageId } = await startWithPickedImage();

  void draft.saveDraft();
  releaseDraft();

  expect(await listRemainingImageIds(platform)).toEqual([pickedImageId]);
});

test('deletes at the next start an image that a killed process orphaned', async () => {
  const { platform } = await startWithPickedImage();

  const restarted = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(await listRemainingImageIds(restarted.platform)).toEqual(['photo']);
});

test.each([
  [9_999, ['photo']],
  [10_000, []],
])('%i ms after Clear, the stored images are %j', async (elapsedMs, expectedImageIds) => {
  const { platform, services } = await startWithPhoto();
  await services.buttonEditor.clearButton(PHOTO_BUTTON.id);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(await listRemainingImageIds(platform)).toEqual(expectedImageIds);
});

test('keeps the image of a button that Undo restored', async () => {
  const { platform, services } = await startWithPhoto();
  await services.buttonEditor.clearButton(PHOTO_BUTTON.id);

  services.notices.runNoticeAction();

  expect(await listRemainingImageIds(platform)).toEqual(['photo']);
});

test('keeps an image until every holder has released its button', async () => {
  const { platform, services } = await startWithPhoto();
  const { buttons } = services.buttons.store.getState();
  const releaseButtons = services.buttons.retainButtons(buttons);
  services.buttons.retainButtons(buttons);
  await services.buttons.updateButtons(() => []);

  releaseButtons();

  expect(await listRemainingImageIds(platform)).toEqual(['photo']);
});
