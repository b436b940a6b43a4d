import {
  MAX_SEARCH_RESULT_COUNT,
  type PublicUser,
  type UserSearchResult,
} from '@varda/core/community/friendship';
import { parseInviteCode } from '@varda/core/community/invite-code';
import { fold } from '@varda/core/fold';
import { listExactVariants } from '@varda/core/places/search-variants';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { findUserByInviteCode } from './invites.repo.ts';
import { findUsersByName } from './search.repo.ts';

const MAX_QUERY_WORD_COUNT = 6;

async function searchByName(db: Db, viewerId: string, query: string): Promise<PublicUser[]> {
  const foldedText = fold(query);
  if (foldedText === '') return [];
  // The longest word is usually the most selective, and the first word drives the index scan.
  const variantsByWord = foldedText
    .split(' ')
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map((word) => [...listExactVariants(word)]);
  return findUsersByName(db, viewerId, { foldedText, variantsByWord }, MAX_SEARCH_RESULT_COUNT);
}

/** `query` is a display name, an invite code, or text that contains an invite link. */
export async function searchUsers(
  { db }: Context,
  viewerId: string,
  query: string
): Promise<UserSearchResult> {
  const inviteCode = parseInviteCode(query);
  const inviter = inviteCode && (await findUserByInviteCode(db, viewerId, inviteCode));
  if (inviter) return { inviter, users: [] };
  return { inviter: null, users: await searchByName(db, viewerId, query) };
}
