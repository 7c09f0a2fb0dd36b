import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { html } from '@combat/server/http/html';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import type { Sandbox } from './sandbox';

const DISPLAYED_EMAIL_COUNT = 10;

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachmentNames: string[];
}

export interface EmailSandbox extends Sandbox {
  smtpUrl: string;
  /** Newest first. */
  listEmails(to?: string): ReceivedEmail[];
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps what it receives in memory. */
export async function startEmailSandbox(
  onEmail?: (email: ReceivedEmail) => void,
): Promise<EmailSandbox> {
  const emails: ReceivedEmail[] = [];

  async function receiveEmail(source: NodeJS.ReadableStream, to: string): Promise<void> {
    const message = await PostalMime.parse(await buffer(source));
    const attachmentNames = message.attachments.map((attachment) => attachment.filename ?? '');
    const email = {
      to,
      subject: message.subject ?? '',
      text: message.text ?? '',
      html: message.html,
      attachmentNames,
    };
    emails.unshift(email);
    onEmail?.(email);
  }

  function listEmails(to?: string): ReceivedEmail[] {
    return emails.filter((email) => to === undefined || email.to === to.toLowerCase());
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      receiveEmail(stream, envelope.rcptTo.map((recipient) => recipient.address).join()).then(
        () => callback(),
        callback,
      );
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    title: 'Emails',
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listEmails,
    registerRoutes(scope) {
      scope.get(
        '/emails',
        {
          config: { access: 'public' },
          schema: { querystring: z.object({ to: z.string().optional() }) },
        },
        ({ query }) => ({ items: listEmails(query.to), nextCursor: null }),
      );
    },
    renderPanel: () =>
      html`${emails.length === 0 && html`<p>No emails yet. Sign-in codes and tickets appear here.</p>`}
      ${emails.slice(0, DISPLAYED_EMAIL_COUNT).map(
        (email) =>
          html`<details>
            <summary><strong>${email.subject}</strong> to ${email.to}</summary>
            <pre>${email.text}</pre>
          </details>`,
      )}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
