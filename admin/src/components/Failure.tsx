import { ApiError } from '@charity/rules/contract/errors';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Button } from './Button';
import { Notice } from './Notice';

const STALE_CODES = ['stale_version', 'program_changed'];

interface Props {
  error: Error | null;
  /** Called once a stale page has caught up. */
  onCaughtUp: () => void;
}

/** Why a change was not saved, and the way on. */
export function Failure({ error, onCaughtUp }: Props) {
  const client = useQueryClient();
  const catchUp = useMutation({
    mutationFn: () => client.invalidateQueries(undefined, { throwOnError: true }),
    onSuccess: onCaughtUp,
  });
  if (!error) return null;
  const code = error instanceof ApiError ? error.reply.code : '';

  if (!STALE_CODES.includes(code)) {
    return (
      <Notice tone="bad">
        {error.message} {code === 'unreachable' && 'Check your connection, then try again.'}
      </Notice>
    );
  }
  const action = (
    <Button isBusy={catchUp.isPending} onClick={() => catchUp.mutate()}>
      Load the latest
    </Button>
  );
  return (
    <Notice tone="bad" action={action}>
      This page is out of date: it was changed in another tab or by another operator. Load the latest, check
      it, then try again. What you typed is kept. {catchUp.error?.message}
    </Notice>
  );
}
