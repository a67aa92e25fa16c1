import type { StoryAction } from './storyAction';

export const STORY_ACTIONS: StoryAction[] = [
  {
    name: 'download',
    run(imageUri) {
      Object.assign(document.createElement('a'), {
        href: imageUri,
        download: 'charity-run-story.png',
      }).click();
      return Promise.resolve('handed over');
    },
  },
];
