import { brand, MINUTE_MS } from '@combat/domain';

import type { EmailMessage } from '../../interfaces/mailer';
import { CODE_LIFETIME_MS } from './sign-in-challenges';

export function createSignInEmail(to: string, code: string): EmailMessage {
  return {
    to,
    subject: `${code} is your ${brand.name} sign-in code`,
    text: [
      `Your ${brand.name} sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MS / MINUTE_MS} minutes. If you did not ask for it, ignore this email.`,
    ].join('\n\n'),
  };
}
