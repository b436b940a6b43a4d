import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The Message-ID header. Mailboxes use it to discard a second copy of a retried mail. */
  messageId?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text, messageId }) {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text,
        messageId,
      });
    },
  };
}
