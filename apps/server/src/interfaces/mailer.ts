export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** `html` refers to an attachment as `cid:<cid>`. */
  attachments?: { filename: string; content: Buffer; cid?: string }[];
}

export interface Mailer {
  sendEmail(message: EmailMessage): Promise<void>;
  /** Rejects when the server is unreachable or refuses the credentials. */
  verifyConnection(): Promise<void>;
}
