import { getMe } from '@charity/rules/contract/me';
import { Brand } from '../components/Brand';
import { Loaded } from '../components/Loaded';
import { NotOperator } from '../pages/signIn/NotOperator';
import { SignIn } from '../pages/signIn/SignIn';
import { useReply } from '../queries/client';
import { useSessionStore } from '../stores/sessionStore';
import { Shell } from './Shell';
import type { ReactNode } from 'react';

function Outside({ children }: { children: ReactNode }) {
  return (
    <main className="gate">
      <Brand />
      {children}
    </main>
  );
}

function SignedIn() {
  const me = useReply(getMe);
  if (me.data?.isOperator) return <Shell email={me.data.email} />;
  return (
    <Outside>
      <Loaded query={me}>{({ email }) => <NotOperator email={email} />}</Loaded>
    </Outside>
  );
}

/** Sign-in stands in for any page without changing the address, so an operator comes back to where they were. */
export function Gate() {
  const token = useSessionStore((session) => session.token);
  if (token) return <SignedIn key={token} />;
  return (
    <Outside>
      <SignIn />
    </Outside>
  );
}
