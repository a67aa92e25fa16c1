import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { StoryAction } from './storyAction';

/** On iOS a capture is a bare path. */
const fileUri = (path: string) => (path.startsWith('file:') ? path : `file://${path}`);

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
      // Permission to add a photo only: the app never reads the library.
      const { granted } = await requestPermissionsAsync(true, []);
      if (!granted) return 'denied';
      await Asset.create(fileUri(imageUri));
      return 'saved';
    },
  },
];
