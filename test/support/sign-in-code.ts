import type { EmailSandbox } from '../../dev/server/sandbox/email-sandbox';

/** Returns the code in the latest email to `address`. */
export function readSignInCode(emailSandbox: EmailSandbox, address: string) {
  const [code] = emailSandbox.listEmails(address)[0]?.text.match(/\d{6}/) ?? [];
  if (!code) throw new Error(`address: No sign-in code was sent to ${address}`);
  return code;
}
