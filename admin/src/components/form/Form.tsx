import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useKeptForm';
import { Button, type ButtonLook } from '../Button';
import { Failure } from '../Failure';

interface Props extends Pick<ButtonLook, 'look'> {
  status: FormStatus;
  submitLabel: string;
  /** Why the form cannot be sent for the moment. */
  waitingFor?: string;
  children: ReactNode;
}

function noteOn({ isSaving, isInvalid, isEdited, wasSaved }: FormStatus): string {
  if (isSaving) return 'Saving…';
  if (isInvalid) return 'Not saved: correct the marked fields';
  if (isEdited) return 'Not saved yet';
  return wasSaved ? 'Saved' : '';
}

export function Form({ status, submitLabel, look = 'main', waitingFor, children }: Props) {
  return (
    <form className="stack" noValidate onSubmit={status.submit}>
      {children}
      <Failure error={status.failure} onCaughtUp={status.clearFailure} />
      <div className="actions">
        <Button type="submit" look={look} isBusy={status.isSaving || Boolean(waitingFor)}>
          {submitLabel}
        </Button>
        {status.isEdited && (
          <Button look="quiet" onClick={status.discard}>
            Discard changes
          </Button>
        )}
        <span className="second small" role="status">
          {waitingFor ?? noteOn(status)}
        </span>
      </div>
    </form>
  );
}
