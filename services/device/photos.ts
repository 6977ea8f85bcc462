import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '@/domain/api/errors';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/limits';

// At this quality even 800 × 800 pixels of noise stay under the byte limit.
const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'gallery';
/** JPEG files in base64. */
export type EncodedPhoto = Record<PhotoSize, string>;

async function encodeCenterSquare(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  size: PhotoSize,
) {
  const side = Math.min(width, height);
  const pixels = Math.min(side, PHOTO_SIZES[size].pixels);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: pixels, height: pixels })
    .renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error('saveAsync returned no base64 data.');
  return base64;
}

/** Returns the chosen photo cropped square and resized, or null if the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<EncodedPhoto | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new AppError({ code: 'camera_denied' });
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }))
    .assets?.[0];
  if (!asset) return null;
  try {
    return {
      full: await encodeCenterSquare(asset, 'full'),
      thumbnail: await encodeCenterSquare(asset, 'thumbnail'),
    };
  } catch {
    throw new AppError({ code: 'invalid_photo' });
  }
}
