import { brand } from '@combat/domain';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Mailer } from '../interfaces/mailer';

/** Below the app's 10 s request timeout, so that a fan sees why no code arrived. */
const SMTP_TIMEOUT_MS = 7000;

export const smtpConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.email(),
});

export function createSmtpMailer(config: z.output<typeof smtpConfigSchema>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(message) {
      await transport.sendMail({
        from: { name: brand.name, address: config.EMAIL_FROM },
        ...message,
      });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
