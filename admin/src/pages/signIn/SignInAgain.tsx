import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { SignIn, type FrameProps } from './SignIn';

function Step({ intro, children }: FrameProps) {
  return (
    <>
      <p className="second">{intro}</p>
      {children}
    </>
  );
}

export function SignInAgain({ email, onLeave }: { email: string | null; onLeave: () => void }) {
  return (
    <Dialog title="Sign in again" onClose={onLeave}>
      <Notice>An operator’s sign-in lasts 24 hours. Sign in here, and this page stays as you left it.</Notice>
      <SignIn email={email ?? ''} Frame={Step} />
    </Dialog>
  );
}
