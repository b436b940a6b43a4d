import type { PublicUser } from '@varda/core/community/friendship';
import { sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { buildNotBlockedCondition } from './blocks.repo.ts';
import { userSearchKeys } from './friends.tables.ts';

/** Bounds the work for a common prefix. Keys are read in order, so whole words come first. */
const MAX_CANDIDATES_PER_PREFIX = 100;

export interface NameQuery {
  foldedText: string;
  /** For each word of `foldedText`, its spelling variants. Folded text has no LIKE wildcards. */
  variantsByWord: string[][];
}

/** Finds the users whose name has, for every query word, a word that starts with a variant of it. */
export async function findUsersByName(
  db: Db,
  viewerId: string,
  { foldedText, variantsByWord }: NameQuery,
  limit: number
): Promise<PublicUser[]> {
  const [indexPrefixes, ...otherWords] = variantsByWord;
  const otherWordConditions = otherWords.map((variants) => {
    const patterns = variants.map((variant) => `% ${variant}%`);
    return sql`and key like any(${sql.param(patterns)}::text[])`;
  });

  const { rows } = await db.execute<PublicUser>(sql`
    select id, display_name as "displayName" from ${users}
    where id = any(array(
      select candidate.user_id from unnest(${sql.param(indexPrefixes)}::text[]) as prefix, lateral (
        select user_id from ${userSearchKeys}
        where key collate "C" >= prefix and key collate "C" < prefix || chr(1114111)
          ${sql.join(otherWordConditions, sql` `)}
        order by key collate "C" limit ${MAX_CANDIDATES_PER_PREFIX}
      ) as candidate))
      and id <> ${viewerId} and ${buildNotBlockedCondition(viewerId, users.id)}
    order by starts_with(search_name, ${foldedText}) desc,
      strpos(search_name, ${foldedText}) > 0 desc, search_name collate "C", id
    limit ${limit}`);
  return rows;
}
