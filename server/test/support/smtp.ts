import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `options` are smtp-server's, to make it refuse or stall. */
export async function startSmtpServer(options = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const code = /^\d{6}$/m.exec(raw)?.[0];
      mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, raw, code });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
