import type { FundMonth } from '@charity/rules/contract/fund';
import {
  PREVIEW_PATH,
  PREVIEW_READY,
  type previewMessage,
  type PublishedPage,
} from '@charity/rules/contract/transparency';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import { Loaded } from '../../components/Loaded';
import { usePreview } from '../../queries/fundMonth';

/** The app's own month screen, handed the draft by message so that it needs no token. */
function AppFrame({ page }: { page: PublishedPage }) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const message: z.input<typeof previewMessage> = { type: 'preview', month: page };
    const show = () => frame.current?.contentWindow?.postMessage(message, location.origin);
    function onMessage({ source, data }: MessageEvent) {
      if (source === frame.current?.contentWindow && isEqual(data, PREVIEW_READY)) show();
    }
    show();
    addEventListener('message', onMessage);
    return () => removeEventListener('message', onMessage);
  }, [page]);
  return <iframe ref={frame} className="phone" title="The month as runners will see it" src={PREVIEW_PATH} />;
}

export function Preview({ fundMonth }: { fundMonth: FundMonth }) {
  return <Loaded query={usePreview(fundMonth)}>{(page) => <AppFrame page={page} />}</Loaded>;
}
