import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen() {
  const [typedEmail, setTypedEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Screen>
      {sentTo ? (
        <CodeStep email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <EmailStep typed={typedEmail} onType={setTypedEmail} onSent={setSentTo} />
      )}
    </Screen>
  );
}
