import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { STORY_PIXELS } from './storySize';

/** Writes the view to a temporary PNG file. */
export function captureStory(view: RefObject<View | null>): Promise<string> {
  // iOS takes the size in points and multiplies it by the screen's scale; Android takes pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: STORY_PIXELS.width / pixelsPerUnit,
    height: STORY_PIXELS.height / pixelsPerUnit,
    // iOS's other method can return a blank image for a view that is larger than the screen.
    useRenderInContext: true,
  });
}
