import { createTransport } from 'nodemailer';
import type { Config } from './config';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const url = new URL(config.STEADYKIN_SMTP_URL);
  // Nodemailer reads its options from the URL, where the operator can override these defaults.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: config.STEADYKIN_MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
