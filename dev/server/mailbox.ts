import type { Mail, Mailer } from '@varda/server/mail/mailer';
import type { Pool } from 'pg';
import { z } from 'zod';
import { OPEN, type StandIn } from './stand-in.ts';

const querystring = z.object({ to: z.string().trim().optional() });

/** Keeps outgoing mail instead of sending it. `GET /dev/mail` lists the latest, oldest first. */
export function createMailbox(): StandIn<Mailer> {
  let pool: Pool;

  return {
    service: {
      async send({ to, subject, text }) {
        await pool.query('insert into dev.mails ("to", subject, text) values ($1, $2, $3)', [
          to,
          subject,
          text,
        ]);
      },
    },
    attach({ api, context }) {
      pool = context.pool;
      api.get('/dev/mail', { ...OPEN, schema: { querystring } }, async ({ query }) => {
        const { rows } = await pool.query<Mail>(
          `select "to", subject, text from dev.mails
           where $1::text is null or lower("to") = lower($1) order by id desc limit 200`,
          [query.to || null]
        );
        return { mails: rows.reverse() };
      });
    },
  };
}
