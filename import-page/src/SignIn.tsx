import {
  codeCheckSchema,
  type ServerInfo,
  type Session,
} from '@pit/core/schemas/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type SyntheticEvent } from 'react';
import { call } from './api';
import { Failure } from './controls/Failure';
import { Field } from './controls/Field';

interface Props {
  expired: boolean;
  onSignIn(session: Session): void;
}

export function SignIn({ expired, onSignIn }: Props) {
  const [values, setValues] = useState({ email: '', code: '' });
  const [problem, setProblem] = useState<string>();
  const [step, setStep] = useState<keyof typeof values>('email');
  const server = useQuery({
    queryKey: ['server'],
    queryFn: () => call<ServerInfo>('/server'),
  }).data;
  const request = useMutation({
    mutationFn: (path: 'code' | 'verify' | 'demo') =>
      call<Session>(`/auth/${path}`, { body: values }),
    onSuccess: (reply, path) =>
      path === 'code' ? setStep('code') : onSignIn(reply),
  });

  const submit = (event: SyntheticEvent) => {
    event.preventDefault();
    const issue = codeCheckSchema.shape[step].safeParse(values[step]).error
      ?.issues[0];
    setProblem(issue && `This ${issue.message}.`);
    if (!issue) {
      request.mutate(step === 'email' ? 'code' : 'verify');
    }
  };
  const startOver = () => {
    setStep('email');
    setValues({ ...values, code: '' });
    setProblem(undefined);
    request.reset();
  };
  const delivery =
    server?.codeDelivery === 'terminal'
      ? 'This server sends no email. It prints the code in the terminal where it runs.'
      : `We sent a code to ${values.email}.`;

  return (
    <form className="card narrow stack" noValidate onSubmit={submit}>
      <h2>Sign in</h2>
      {expired && (
        <p className="notice">
          Your session has ended. Sign in again to go on.
        </p>
      )}
      <p className="detail">
        {step === 'email'
          ? 'Use the same email address as in the app.'
          : delivery}
      </p>
      <Field
        key={step}
        label={step === 'email' ? 'Email' : '6-digit code'}
        error={problem}>
        {control => (
          <input
            {...control}
            {...(step === 'email'
              ? { type: 'email', autoComplete: 'email' }
              : { inputMode: 'numeric', autoComplete: 'one-time-code' })}
            autoFocus
            data-testid={step}
            value={values[step]}
            onChange={event =>
              setValues({ ...values, [step]: event.target.value })
            }
          />
        )}
      </Field>
      <Failure error={request.error} />
      <button
        className="primary"
        disabled={request.isPending}
        data-testid={step === 'email' ? 'send-code' : 'verify-code'}>
        {step === 'email' ? 'Send code' : 'Sign in'}
      </button>
      {step === 'code' && (
        <button type="button" onClick={startOver}>
          Change email or get a new code
        </button>
      )}
      {server?.demo && (
        <button type="button" onClick={() => request.mutate('demo')}>
          Use the demo’s sample account
        </button>
      )}
    </form>
  );
}
