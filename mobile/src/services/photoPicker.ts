import { ApiError } from '@charity/rules/contract/errors';
import { MAX_AVATAR_BYTES } from '@charity/rules/contract/me';
import { launchImageLibraryAsync } from 'expo-image-picker';

const unreadable = (cause?: unknown) =>
  new ApiError(400, { code: 'not_an_image', message: 'This file is not a photo.' }, { cause });

/** The chosen photo in base64, or null if none was chosen. A phone crops it and turns HEIC into JPEG. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
    base64: true,
  }).catch((cause: unknown) => {
    throw unreadable(cause);
  });
  if (!assets) return null;
  const base64 = assets[0]?.base64;
  if (!base64) throw unreadable();
  if (base64.length * 0.75 > MAX_AVATAR_BYTES)
    throw new ApiError(413, { code: 'photo_too_large', message: 'This photo is too large.' });
  return base64;
}
