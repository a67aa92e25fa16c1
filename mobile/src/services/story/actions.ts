import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { StoryAction } from './storyAction';

/** On iOS a capture is a bare path. */
const fileUri = (path: string) => (path.startsWith('file:') ? path : `file://${path}`);

const ANDROID_11 = 30;

async function mayAddPhoto(): Promise<boolean> {
  // From then on, an app needs no permission to add a picture of its own.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  // Permission to add a photo only: the app never reads the library.
  return (await requestPermissionsAsync(true, [])).granted;
}

/** The first is the main one. */
export const STORY_ACTIONS: StoryAction[] = [
  {
    name: 'share',
    async run(imageUri) {
      await shareAsync(fileUri(imageUri), { mimeType: 'image/png', UTI: 'public.png' });
      return 'handed over';
    },
  },
  {
    name: 'save',
    async run(imageUri) {
      if (!(await mayAddPhoto())) return 'denied';
      await Asset.create(fileUri(imageUri));
      return 'saved';
    },
  },
];
