import { signInCode } from '@charity/rules/contract/auth';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Column } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { useRequestCode, useVerifyCode } from '../../queries/auth';
import { useFeatures } from '../../queries/features';
import { SPACE } from '../../theme/tokens';
import { signInProblem } from './signInProblem';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const [typed, setTyped] = useState('');
  const [malformed, setMalformed] = useState(false);
  const resendProblem = signInProblem(resend.error);

  // Both steps are one screen, so Android's back button would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  const submit = () => {
    const code = signInCode.safeParse(typed).data;
    setMalformed(!code);
    if (code && !verify.isPending) verify.mutate({ email, code });
  };

  const askAgain = () =>
    resend.mutate(email, {
      onSuccess: () => {
        verify.reset();
        setTyped('');
      },
    });

  return (
    <Column gap="lg" style={{ paddingTop: SPACE.huge }}>
      <AppText role="heading" variant="headline">
        {t('account.code.title')}
      </AppText>
      <AppText tone="muted">
        {t(resend.isSuccess ? 'account.code.resent' : 'account.code.sent', { email })}
      </AppText>
      {useFeatures()?.codesInConsole && (
        <Notice icon="terminal-outline" message={t('account.code.inConsole')} />
      )}
      <TextField
        label={t('account.code.label')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={malformed ? t('account.code.malformed') : signInProblem(verify.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // The long code needs the whole width.
        style={{ letterSpacing: typed.length > 8 ? 0 : 6 }}
      />
      <Button label={t('account.code.signIn')} size="large" busy={verify.isPending} onPress={submit} />
      {resendProblem && <Notice tone="bad" message={resendProblem} />}
      <Column>
        <Button
          label={t('account.code.resend')}
          look="text"
          size="small"
          busy={resend.isPending}
          onPress={askAgain}
        />
        <Button label={t('account.code.changeEmail')} look="text" size="small" onPress={onChangeEmail} />
      </Column>
    </Column>
  );
}
