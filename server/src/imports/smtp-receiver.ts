import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { SECOND_MS } from '@varda/core/clock';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerOptions } from 'smtp-server';
import type { Context } from '../context.ts';
import type { Settings } from '../settings.ts';
import { MAX_MAIL_BYTES } from './limits.ts';
import { resolveRecipient, SmtpError, storeMail } from './receive.service.ts';

const MAX_CONNECTION_COUNT = 64;
const MAX_RECIPIENT_COUNT = 10;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

export interface SmtpReceiver {
  close(): Promise<void>;
}

/** Without a certificate STARTTLS is disabled, because the library's default key is public. */
async function readTlsOptions({ SMTP_IN_TLS_FILE }: Settings): Promise<SMTPServerOptions> {
  if (!SMTP_IN_TLS_FILE) return { disabledCommands: ['AUTH', 'STARTTLS'] };
  const pem = await readFile(SMTP_IN_TLS_FILE);
  return { disabledCommands: ['AUTH'], key: pem, cert: pem };
}

/** SMTP allows a reply only after the last byte, so an oversize mail is read and discarded. */
async function readSource(stream: SMTPServerDataStream): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount <= MAX_MAIL_BYTES) chunks.push(chunk);
  }
  if (byteCount > MAX_MAIL_BYTES) {
    throw new SmtpError(
      552,
      `message size ${byteCount} exceeds the limit of ${MAX_MAIL_BYTES} bytes`
    );
  }
  return Buffer.concat(chunks);
}

/** Listens on SMTP_IN_PORT. A mail is accepted only after it is committed to the database. */
export async function startSmtpReceiver(context: Context): Promise<SmtpReceiver> {
  const { settings, log } = context;
  const userIdsByRecipient = new WeakMap<object, string>();

  /** Maps an unexpected error, such as a database outage, to a reply that causes a retry. */
  function toSmtpError(err: unknown): SmtpError {
    if (err instanceof SmtpError) return err;
    log.warn({ err }, 'receiving a mail failed');
    return new SmtpError(451, 'temporary storage failure, retry later');
  }

  const server = new SMTPServer({
    ...(await readTlsOptions(settings)),
    name: settings.IMPORT_DOMAIN,
    size: MAX_MAIL_BYTES,
    maxClients: MAX_CONNECTION_COUNT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disableReverseLookup: true,
    onRcptTo(recipient, _session, callback) {
      resolveRecipient(context, recipient.address).then(
        (userId) => {
          userIdsByRecipient.set(recipient, userId);
          callback();
        },
        (error) => callback(toSmtpError(error))
      );
    },
    onData(stream, { envelope }, callback) {
      const userIds = envelope.rcptTo.flatMap(
        (recipient) => userIdsByRecipient.get(recipient) ?? []
      );
      readSource(stream)
        .then((source) => storeMail(context, userIds, source))
        .then(
          () => callback(),
          (error) => callback(toSmtpError(error))
        );
    },
  });
  server.on('error', (err) => log.debug({ err }, 'SMTP connection failed'));

  await once(
    server.listen(settings.SMTP_IN_PORT, settings.SMTP_IN_HOST ?? settings.HOST),
    'listening'
  );
  return { close: () => new Promise((resolve) => server.close(resolve)) };
}
