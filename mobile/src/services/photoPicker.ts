import { ApiError } from '@charity/rules/contract/errors';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { AVATAR_SIDE_PX } from '@charity/rules/contract/me';

export interface Photo {
  uri: string;
  base64: string;
}

/** Whatever the camera, the upload is then small. As a PNG it keeps transparency and is compressed only once. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context
      .resize({ [width < height ? 'width' : 'height']: AVATAR_SIDE_PX })
      .renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!saved.base64) throw new Error('The photo was saved without its data.');
    return { uri: saved.uri, base64: saved.base64 };
  } finally {
    context.release();
  }
}

/** Null if none was chosen. */
export async function pickPhoto(): Promise<Photo | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? await shrink(assets[0]) : null;
  } catch (cause) {
    throw new ApiError(400, { code: 'not_an_image', message: 'This file is not a photo.' }, { cause });
  }
}
