export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has taken the mail, and rejects if none does in good time. */
  send: (mail: Mail) => Promise<void>;
}
