/** Somewhere that a story's image can go. */
export interface StoryAction {
  name: 'share' | 'save' | 'download';
  run: (imageUri: string) => Promise<'saved' | 'handed over' | 'denied'>;
}
