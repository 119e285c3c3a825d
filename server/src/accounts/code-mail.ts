import { codeLifeMinutes } from '@grocery/core/wire/accounts';
import type { Mail } from '../mail/mailer';

const english = {
  subject: 'Your Grocery Deals Planner sign-in code',
  before: 'Enter this code in the app to sign in:',
  after:
    `It works for ${codeLifeMinutes} minutes. Do not pass it on. ` +
    'If you did not ask for it, you can ignore this mail.',
};

const german = {
  subject: 'Dein Anmeldecode für Grocery Deals Planner',
  before: 'Gib diesen Code in der App ein, um dich anzumelden:',
  after:
    `Er gilt ${codeLifeMinutes} Minuten lang. Gib ihn nicht weiter. ` +
    'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
};

export function codeMail(to: string, code: string, locale: string): Mail {
  const { subject, before, after } = /^de\b/i.test(locale) ? german : english;
  return { to, subject, text: `${before}\n\n${code}\n\n${after}\n` };
}
