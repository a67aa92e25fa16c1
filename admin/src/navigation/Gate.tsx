import { useState, type ReactNode } from 'react';
import { Brand } from '../components/Brand';
import { Loaded } from '../components/Loaded';
import { NotOperator } from '../pages/signIn/NotOperator';
import { SignIn } from '../pages/signIn/SignIn';
import { SignInAgain } from '../pages/signIn/SignInAgain';
import { useSignedIn } from '../queries/session';
import { useSessionStore } from '../stores/sessionStore';
import { useUnsavedStore } from '../stores/unsavedStore';
import { Shell } from './Shell';

function Outside({ children }: { children: ReactNode }) {
  return (
    <main className="gate">
      <Brand />
      {children}
    </main>
  );
}

/**
 * Sign-in stands in for any page without changing the address, so an operator comes back to where they were.
 * When a sign-in runs out during work, the page stays mounted under a dialog, and loses nothing.
 */
export function Gate() {
  const token = useSessionStore((session) => session.token);
  const me = useSignedIn(token);
  const [latest, setLatest] = useState(me.data);
  if (me.data && me.data !== latest) setLatest(me.data);
  // Signing out on purpose, in any tab, also gives up the unsaved entries.
  const isAtWork = useUnsavedStore(({ operatorId }) => operatorId === latest?.id);

  if (latest?.isOperator && (me.data || isAtWork)) {
    return (
      <>
        <Shell key={latest.id} email={latest.email} />
        {!token && <SignInAgain email={latest.email} onLeave={() => setLatest(undefined)} />}
      </>
    );
  }
  return (
    <Outside>
      {token ? <Loaded query={me}>{({ email }) => <NotOperator email={email} />}</Loaded> : <SignIn />}
    </Outside>
  );
}
