import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { ApiError } from '@charity/rules/contract/errors';
import { getFeatures } from '@charity/rules/contract/server';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { TextField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useReply } from '../../queries/client';
import { startSession } from '../../queries/session';
import { call } from '../../services/api';

const sendCode = (body: { email: string }) => call(requestCode, { body });

export interface FrameProps {
  title: string;
  intro: string;
  children: ReactNode;
}

interface Props {
  email?: string;
  Frame?: ComponentType<FrameProps>;
}

export function SignIn({ email = '', Frame = Page }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCode.body),
    defaultValues: { email },
  });
  const request = useMutation({
    mutationFn: (body: { email: string }) =>
      sendCode(body).catch((error: unknown) => {
        // The email that was sent a moment ago still works, whoever asked for it.
        if (!(error instanceof ApiError && error.reply.code === 'too_many_codes')) throw error;
      }),
  });
  if (request.isSuccess)
    return <CodeForm Frame={Frame} email={request.variables.email} onBack={request.reset} />;

  return (
    <Frame
      title="Sign in"
      intro="For the operators of Charity Running Tracker. We email you a one-time code."
    >
      <form
        className="stack"
        noValidate
        onSubmit={(event) => void handleSubmit((body) => request.mutate(body))(event)}
      >
        <TextField control={control} name="email" label="Email" type="email" autoComplete="email" autoFocus />
        <Failure error={request.error} onCaughtUp={request.reset} />
        <Button type="submit" look="main" isBusy={request.isPending}>
          Send code
        </Button>
      </form>
    </Frame>
  );
}

function CodeForm({ email, Frame, onBack }: Required<Props> & { onBack: () => void }) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const features = useReply(getFeatures);
  const resend = useMutation({ mutationFn: sendCode });
  const verify = useMutation({
    mutationFn: startSession,
    onError: ({ message }) => setError('code', { message }, { shouldFocus: true }),
  });
  const intro = features.data?.codesInConsole
    ? `This server sends no mail. The code for ${email} is printed in its console.`
    : `We sent six digits to ${email}. They work for ten minutes.`;

  return (
    <Frame title="Enter your code" intro={intro}>
      <form
        className="stack"
        noValidate
        onSubmit={(event) => void handleSubmit((body) => verify.mutate(body))(event)}
      >
        <TextField
          control={control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Failure error={resend.error} onCaughtUp={resend.reset} />
        {resend.isSuccess && <Notice tone="good">A new code is on its way.</Notice>}
        <Button type="submit" look="main" isBusy={verify.isPending}>
          Sign in
        </Button>
        <div className="line spread">
          <Button look="quiet" isBusy={resend.isPending} onClick={() => resend.mutate({ email })}>
            Send a new code
          </Button>
          <Button look="quiet" onClick={onBack}>
            Use another address
          </Button>
        </div>
      </form>
    </Frame>
  );
}
