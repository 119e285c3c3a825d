import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import type { Mailer } from './mailer';

/** A shopper waits for each mail, and Nodemailer's own time-outs are up to ten minutes. */
export function smtpMailer({ smtpUrl, mailFrom }: MailSettings, timeoutMs = 7000): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
