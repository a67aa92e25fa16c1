export const STORY_PIXELS = { width: 1080, height: 1920 };
