import { addDays, dayIn } from '@grocery/core/catalog/day';
import { pushLog } from '../../../server/dev/push-log';
import { createScratchDatabase } from '../../../server/dev/scratch-database';
import { connect } from '../../../server/src/database/connect';
import { smtpMailer } from '../../../server/src/mail/smtp-mailer';
import { readSettingsWithMail } from '../../../server/src/settings';
import { startServer } from '../../../server/src/start';
import { publishFeed, publishOffers } from '../../../server/test/support/offers';
import { startSmtpServer } from '../../../server/test/support/smtp';

/** A day counted from today in the test stores' time zone. */
export const day = (fromToday) => addDays(dayIn('Europe/London', new Date()), fromToday);

/** The real server with the built web app, on a database and an SMTP server of its own. */
export async function startSite(webAppFolder) {
  const template = JSON.parse(process.env.TEMPLATE_DATABASE);
  const database = await createScratchDatabase(template.url, template.name);
  const db = connect(database.url);
  const smtp = await startSmtpServer();
  const settings = readSettingsWithMail({
    DATABASE_URL: database.url,
    SECRET_KEY: 'a key that only tests use',
    PORT: '0',
    LOG_LEVEL: 'error',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'deals@example.com',
  });
  const server = await startServer({
    settings: { ...settings, webAppFolder: webAppFolder ?? settings.webAppFolder },
    mailer: smtpMailer(settings),
    ...(await pushLog(db)),
    clock: () => new Date(),
  });
  const british = { timeZone: 'Europe/London' };
  return {
    url: server.url,
    db,
    mails: smtp.mails,
    publishOffers: (rows, options?) => publishOffers(db, rows, { ...british, ...options }),
    publishFeed: (stores, pictures?, options?) =>
      publishFeed(db, stores, pictures, { ...british, ...options }),
    rows: async (sql, values?) => (await db.$client.query(sql, values)).rows,
    async close() {
      await server.close();
      await Promise.all([smtp.close(), db.$client.end()]);
      await database.drop();
    },
  };
}
