import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonLook } from './Button';
import { Dialog } from './Dialog';
import { Failure } from './Failure';

interface Props extends ButtonLook {
  label: string;
  question: string;
  confirmLabel?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  action: () => Promise<unknown>;
  /** What will happen. */
  children: ReactNode;
}

/** A button that asks before it acts, and shows a refusal in the same dialog. */
export function ConfirmButton({
  label,
  question,
  confirmLabel = label,
  isDestructive,
  action,
  children,
  ...button
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const run = useMutation({ mutationFn: action, onSuccess: () => setIsOpen(false) });
  function close() {
    setIsOpen(false);
    run.reset();
  }

  return (
    <>
      <Button {...button} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <Dialog title={question} onClose={close}>
          {children}
          <Failure error={run.error} onCaughtUp={close} />
          <div className="actions">
            <Button
              look={isDestructive ? 'danger' : 'main'}
              isBusy={run.isPending}
              onClick={() => run.mutate()}
            >
              {confirmLabel}
            </Button>
            <Button look="quiet" onClick={close}>
              Cancel
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
}
