import { useRef, useState, type RefObject } from 'react';

const GAP_PX = 8;

export function usePaging(scroller: RefObject<HTMLElement | null>) {
  const [page, setPage] = useState(1);
  const jumpedTo = useRef<number>(undefined);
  const sheets = () => [...(scroller.current?.querySelectorAll<HTMLElement>('.sheet') ?? [])];

  function goTo(target: number) {
    scroller.current?.scrollTo({ top: (sheets()[target - 1]?.offsetTop ?? 0) - GAP_PX });
    jumpedTo.current = scroller.current?.scrollTop;
    setPage(target);
  }

  function onScroll() {
    if (!scroller.current) return;
    const { scrollTop, scrollHeight, clientHeight } = scroller.current;
    // The last pages may all be on screen at once, so after a jump the position does not tell which was asked for.
    if (scrollTop === jumpedTo.current) return;
    jumpedTo.current = undefined;
    // The reading line slides down the window as the document scrolls, so that it meets the first page and the last.
    const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
    setPage(Math.max(1, sheets().filter((sheet) => sheet.offsetTop <= line).length));
  }

  return { page, goTo, onScroll };
}
