import type { User } from '@varda/core/account/user';
import { shiftDate, wallDateOf } from '@varda/core/wall-time';
import type { Context } from '@varda/server/context';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { is } from 'date-fns/locale/is';
import { parseISO } from 'date-fns/parseISO';
import { createTransport } from 'nodemailer';
import type { FormatDate, SampleMail } from './sample-mail.ts';

/** The sample trip starts this many days after the dev clock's date. */
export const SAMPLE_LEAD_DAYS = 30;
const LOCALES = { de, is };

/** Delivers `sample` to the import address of `user` through the server's own SMTP port. */
export async function sendSample(
  { clock, settings }: Context,
  sample: SampleMail,
  user: User
): Promise<void> {
  const today = wallDateOf(clock.now());
  const formatDate: FormatDate = (dayOffset, pattern, language) =>
    format(parseISO(shiftDate(today, SAMPLE_LEAD_DAYS + dayOffset)), pattern, {
      locale: language && LOCALES[language],
    });
  await createTransport({ host: '127.0.0.1', port: settings.SMTP_IN_PORT }).sendMail({
    from: user.email,
    to: user.importAddress,
    date: clock.now(),
    subject: sample.subject,
    ...sample.render(formatDate),
  });
}
