import { close } from 'ionicons/icons';
import { useId, useLayoutEffect, useRef, type MouseEvent, type ReactNode } from 'react';
import { Button } from './Button';

interface Props {
  title: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The second half of a double click may land on whichever button has just appeared under the pointer. */
function ignoreRepeatedClick(event: MouseEvent) {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

/** A modal dialog, open for as long as it is rendered. */
export function Dialog({ title, isWide, onClose, children }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing, rather than only removing it, gives the focus back to the button that opened it.
    return () => element?.close();
  }, []);

  return (
    <dialog
      ref={dialog}
      className={isWide ? 'dialog wide' : 'dialog'}
      aria-labelledby={titleId}
      onCancel={onClose}
      onClickCapture={ignoreRepeatedClick}
    >
      <div className="dialog-title">
        <h2 id={titleId}>{title}</h2>
        <Button look="quiet" icon={close} aria-label="Close" onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}
