import { beforeEach, expect, jest, test } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PHOTO_SIZES } from '@/domain/limits';
import { pickPhoto } from '@/services/device/photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const manipulation = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => ({ saveAsync: async () => ({ base64: 'anBlZw==' }) })),
};

function setPickedImageSize(width, height) {
  const result = { canceled: false, assets: [{ uri: 'file:///photo.jpg', width, height }] };
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
}

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  setPickedImageSize(4000, 3000);
});

test('crops the center square', async () => {
  await pickPhoto('camera');
  expect(manipulation.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

test('encodes an 800 px photo and a thumbnail', async () => {
  expect(await pickPhoto('gallery')).toEqual({ full: 'anBlZw==', thumbnail: 'anBlZw==' });
  const widths = manipulation.resize.mock.calls.map(([{ width }]) => width);
  expect(widths).toEqual([800, PHOTO_SIZES.thumbnail.pixels]);
});

test('does not enlarge a small photo', async () => {
  setPickedImageSize(500, 600);
  await pickPhoto('gallery');
  expect(manipulation.resize).toHaveBeenNthCalledWith(1, { width: 500, height: 500 });
});

test('opens the gallery without requesting the camera permission', async () => {
  await pickPhoto('gallery');
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns null when the picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto('gallery')).toBeNull();
});

test('rejects with camera_denied when permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(pickPhoto('camera')).rejects.toHaveProperty('details.code', 'camera_denied');
});

test('rejects with invalid_photo when the image cannot be decoded', async () => {
  manipulation.renderAsync.mockRejectedValueOnce(new Error('Could not decode'));
  await expect(pickPhoto('gallery')).rejects.toHaveProperty('details.code', 'invalid_photo');
});
