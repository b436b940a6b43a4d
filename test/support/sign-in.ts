import type { Client } from './client.ts';

export function createUniqueEmail(domain = 'example.test') {
  return `user.${crypto.randomUUID().slice(0, 8)}@${domain}`;
}

export async function readLatestCode(server: Client, email: string): Promise<string> {
  const mails = await server.mailsTo(email);
  return mails.at(-1).text.match(/\d{6}/)[0];
}

export async function requestCode(server: Client, email: string) {
  await server.guest.post('/auth/code', { email });
  return readLatestCode(server, email);
}

export async function signInWithCode(server: Client, email: string) {
  return server.guest.post('/auth/email', { email, code: await requestCode(server, email) });
}

export function createIncorrectCode(correctCode: string) {
  return correctCode === '000000' ? '111111' : '000000';
}
