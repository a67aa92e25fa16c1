import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  knownEmail?: string | null;
  /** Around the first step's field and buttons. */
  above: ReactNode;
  below: ReactNode;
}

export function SignInSteps({ knownEmail, above, below }: Props) {
  const [typedEmail, setTypedEmail] = useState(knownEmail ?? '');
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Screen>
      {sentTo ? (
        <CodeStep email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <>
          {above}
          <EmailStep typed={typedEmail} onType={setTypedEmail} onSent={setSentTo} />
          {below}
        </>
      )}
    </Screen>
  );
}
