import { fireEvent, screen } from '@testing-library/react-native';

import { DAMAGED_PHOTO_BASE64, SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { createButton } from '../../support/createButton';
import { startTestServices } from '../../support/startTestServices';
import { getRow, pressButton, pressRow, selectChoice, selectMenuItem } from '../../support/userActions';

import { EXIT_BUTTON, getPreview, openEditor } from './openEditor';

const PHOTO_SOURCE = { uri: `data:image/png;base64,${SAMPLE_PHOTO_BASE64}` };

async function saveGalleryImage() {
  const app = await openEditor();
  await pressRow('Gallery image', 'radio');
  await pressButton('Save');
  return app;
}

test('offers at least 60 built-in icons', async () => {
  await openEditor();
  const imageKindCount = screen.getAllByRole('radio').length;

  await pressRow('Built-in icon', 'radio');

  expect(screen.getAllByRole('radio').length - imageKindCount).toBeGreaterThanOrEqual(60);
});

test('offers no image for a widget', async () => {
  const action = { type: 'widget', name: 'Forecast', provider: 'com.example.weather/Forecast', widgetId: null };

  await openEditor(/Forecast/, { buttons: [createButton(action)] });

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Widget']);
});

test('saves a built-in icon', async () => {
  const { getStoredButtons } = await openEditor();

  await pressRow('Built-in icon', 'radio');
  await pressRow('Fuel', 'radio');
  await pressButton('Save');

  expect(getStoredButtons()).toMatchObject([{ image: { kind: 'icon', iconName: 'fuel' } }]);
});

test('a stored button with an unknown icon gets its default image', async () => {
  const button = { ...EXIT_BUTTON, image: { kind: 'icon', iconName: 'unknown' } };

  const { services } = await startTestServices({ buttons: [button] });

  expect(services.buttons.store.getState().buttons).toEqual([EXIT_BUTTON]);
});

test('the Dock shows a saved gallery image', async () => {
  await saveGalleryImage();

  expect(screen.getByTestId('gallery-image')).toHaveProp('source', PHOTO_SOURCE);
});

test.each([
  { type: 'time', expectedValue: /\d:\d\d/ },
  { type: 'trip', expectedValue: /0\.0 km/ },
])('a $type button shows its value together with a custom image', async ({ type, expectedValue }) => {
  await openEditor(expectedValue, { buttons: [createButton({ type })] });

  await pressRow('Gallery image', 'radio');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: expectedValue })).toContainElement(screen.getByTestId('gallery-image'));
});

test('an unreadable image gives a notice and keeps the previous one', async () => {
  const { platform } = await openEditor();
  await pressRow('Gallery image', 'radio');
  platform.imageStore.store.setState({ galleryPhotoBase64: DAMAGED_PHOTO_BASE64 });

  await pressRow('Gallery image', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t read this image. Choose another one.');
  expect(getPreview().getByTestId('gallery-image')).toHaveProp('source', PHOTO_SOURCE);
});

test('canceling the photo picker keeps the previous image', async () => {
  const { platform } = await openEditor();
  platform.imageStore.store.setState({ galleryPhotoBase64: null });

  await pressRow('Gallery image', 'radio');

  expect(getRow('Default icon', 'radio')).toBeChecked();
});

test('a gallery image that fails to load is no longer drawn', async () => {
  await saveGalleryImage();

  await fireEvent(screen.getByTestId('gallery-image'), 'error');

  expect(screen.queryByTestId('gallery-image')).not.toBeOnTheScreen();
});

test('a larger image size in Settings enlarges the image', async () => {
  await saveGalleryImage();
  const previousWidth = screen.getByTestId('gallery-image').props.style.width;

  await selectMenuItem('Settings');
  await selectChoice('Image size', '4');
  await pressButton('Back');

  expect(screen.getByTestId('gallery-image').props.style.width / previousWidth).toBeCloseTo(1.3, 1);
});
