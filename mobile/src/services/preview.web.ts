import {
  PREVIEW_PATH,
  PREVIEW_READY,
  previewMessage,
  type PublishedPage,
} from '@charity/rules/contract/transparency';

/** The back office frames the month screen, with "preview" in place of the month, and hands it a draft. */
export const isPreview = (month: string): boolean =>
  window.parent !== window && PREVIEW_PATH.endsWith(`/${month}`);

export function onPreview(listener: (page: PublishedPage) => void): () => void {
  const receive = ({ origin, source, data }: MessageEvent) => {
    const message = previewMessage.safeParse(data);
    if (origin === location.origin && source === window.parent && message.success)
      listener(message.data.month);
  };
  window.addEventListener('message', receive);
  window.parent.postMessage(PREVIEW_READY, location.origin);
  return () => window.removeEventListener('message', receive);
}
