import { Refusal } from '@pit/core/refusal';
import type { Context } from './context';
import { describeError } from './log';

const TIMEOUT_MS = 10_000;

/** By SMTP when it is set, else on the terminal. */
export async function deliverCode(
  context: Context,
  email: string,
  code: string,
  minutes: number,
): Promise<void> {
  const { SMTP_URL, MAIL_FROM } = context.config;
  if (!SMTP_URL) {
    context.print(`Sign-in code for ${email}: ${code}`);
    return;
  }
  const { createTransport } = await import('nodemailer');
  try {
    await createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    }).sendMail({
      from: MAIL_FROM ?? 'Passive Income Tracker <no-reply@localhost>',
      to: email,
      subject: 'Your sign-in code',
      text: `Your code is ${code}. It works once, within ${minutes} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
    });
  } catch (error) {
    context.log.error(describeError(error), 'A sign-in code was not sent');
    throw new Refusal('upstream', 'The email could not be sent. Try again.');
  }
}
