import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();

/** While it is rendered, leaving the page needs a confirmation: unlike typed entries, a file cannot be kept. */
export function UploadGuard() {
  const blocker = useBlocker(true);
  useBeforeUnload(askFirst);
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without this proof?" onClose={() => blocker.reset()}>
      <p>A file has not been added yet. If you leave, it is dropped, with the boxes that you drew on it.</p>
      <div className="actions">
        <Button look="main" onClick={() => blocker.reset()}>
          Stay
        </Button>
        <Button look="danger" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </div>
    </Dialog>
  );
}
