import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer | undefined {
  if (!smtpUrl) return undefined;
  const transport = createTransport(smtpUrl);
  const from =
    mailFrom ?? `Grain Tickets <no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}>`;
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}
