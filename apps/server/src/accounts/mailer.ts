import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Connects and signs in to the mail server, and sends nothing. */
  verify(): Promise<void>;
  send(mail: Mail): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer | undefined {
  if (!smtpUrl) return undefined;
  const transport = createTransport(smtpUrl);
  const from =
    mailFrom ?? `Grain Tickets <no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}>`;
  return {
    async verify() {
      await transport.verify();
    },
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
