import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@varda/core/community/invite-code';
import type { Db } from '../db/connect.ts';
import { findInviteCode, insertInviteCode } from './invites.repo.ts';

function generateInviteCode(): string {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the user's invite code, and creates it on the first call. */
export async function ensureInviteCode(db: Db, userId: string): Promise<string> {
  let code = await findInviteCode(db, userId);
  while (!code) {
    await insertInviteCode(db, userId, generateInviteCode());
    code = await findInviteCode(db, userId);
  }
  return code;
}
