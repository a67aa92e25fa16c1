import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { Page } from '../../components/Page';
import { endSession } from '../../queries/session';

export function NotOperator({ email }: { email: string | null }) {
  const leave = useMutation({ mutationFn: endSession });
  return (
    <Page
      title="This account is not an operator"
      intro={`You are signed in as ${email}. To use the back office, ask whoever runs the server to add this address to ADMIN_EMAILS.`}
    >
      <Failure error={leave.error} onCaughtUp={leave.reset} />
      <Button look="main" isBusy={leave.isPending} onClick={() => leave.mutate()}>
        Use another address
      </Button>
      <a className="button" href="/app">
        Go to the app
      </a>
    </Page>
  );
}
