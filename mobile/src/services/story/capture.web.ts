import type { RefObject } from 'react';
import type { View } from 'react-native';
import { STORY_PIXELS } from './storySize';

/** In a browser the library brings a whole HTML renderer, which stays out of the first load. */
export async function captureStory(view: RefObject<View | null>): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri', ...STORY_PIXELS });
}
