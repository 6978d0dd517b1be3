import { Hono } from 'hono';
import { html } from 'hono/html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { DevModule } from './dev-module';
import { listenOnLoopback } from './ports';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, respond) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift(
          ...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text }))
        );
        respond();
      }, respond);
    },
  });
  const port = await listenOnLoopback(smtpServer.server);
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** Shows mail and text messages at /dev/inbox. */
export async function startInboxModule(): Promise<DevModule> {
  const { url, messages, close } = await startSmtpInbox();
  const pages = new Hono()
    .get('/dev/inbox.json', http => http.json(messages))
    .get('/dev/inbox', http =>
      http.html(
        html`<!doctype html><meta charset="utf-8" /><meta http-equiv="refresh" content="5" /><title>
            Steadykin dev inbox
          </title>
          <body style="font-family: system-ui; max-width: 40rem; margin: 2rem auto">
            <h1>Dev inbox</h1>
            ${messages.length === 0 ? 'No mail or text messages yet.' : ''}
            ${messages.map(
              ({ to, subject, text }) =>
                html`<h3>${subject}</h3>
                  <small>To ${to}</small>
                  <p style="white-space: pre-wrap">${text}</p>
                  <hr />`
            )}
          </body>`
      )
    );
  return {
    environment: { STEADYKIN_SMTP_URL: url },
    services: {
      smsSender: {
        sendSms: async (to, text) => void messages.unshift({ to, subject: 'Text message', text }),
      },
    },
    createFeature: () => ({ pages }),
    close,
  };
}
