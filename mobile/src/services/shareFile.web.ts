import type { TextFile } from './textFile';

/** The browser's downloads are out of the app's reach. */
export function removeSharedFiles(): void {}

export function shareFile({ name, mediaType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari asks before it downloads, and reads the address only then.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
