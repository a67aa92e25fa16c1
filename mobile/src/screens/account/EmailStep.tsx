import { ApiError } from '@charity/rules/contract/errors';
import { email } from '@charity/rules/contract/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppleButton } from '../../components/account/AppleButton';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/common/TextField';
import { useCanSignInWithApple, useRequestCode, useSignInWithApple } from '../../queries/auth';
import { signInProblem } from './signInProblem';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onSent: (email: string) => void;
}

export function EmailStep({ typed, onType, onSent }: Props) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const apple = useSignInWithApple();
  const canUseApple = useCanSignInWithApple();
  const [malformed, setMalformed] = useState(false);
  const problem = signInProblem(request.error ?? apple.error);

  const send = () => {
    const address = email.safeParse(typed).data;
    setMalformed(!address);
    if (!address || request.isPending) return;
    request.mutate(address, {
      onSuccess: () => onSent(address),
      onError: (error) => {
        // The code that was sent a moment ago still works.
        if (error instanceof ApiError && error.reply.code === 'too_many_codes') onSent(address);
      },
    });
  };

  return (
    <>
      {problem && <Notice tone="bad" message={problem} />}
      <TextField
        label={t('account.welcome.email')}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={send}
        error={malformed ? t('account.welcome.badEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button
        label={t('account.welcome.sendCode')}
        size="large"
        busy={request.isPending}
        disabled={apple.isPending}
        onPress={send}
      />
      {canUseApple && <AppleButton onPress={() => !apple.isPending && apple.mutate()} />}
    </>
  );
}
