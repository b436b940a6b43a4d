import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@varda/core/clock';
import {
  HISTORY_DAYS,
  IDENTIFY_EDGE_PX,
  type Identification,
} from '@varda/core/identify/identification';
import type { Language } from '@varda/core/language';
import { readUser } from '../account/account.service.ts';
import { withinDailyLimit } from '../ai/daily-limit.service.ts';
import { ModelFailure, type Question } from '../ai/model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';
import { deleteMedia, storeImage, transcodeUpload } from '../media/media.service.ts';
import { findIdentification, insertIdentification } from './identify.repo.ts';
import { toIdentification } from './journal.service.ts';
import { createIdentifyQuestion, type IdentifyAnswer } from './prompt.ts';
import { sanitizeAnswer } from './sanitize-answer.ts';

/** Failed and cancelled attempts are exempt from the daily limit but still cost model time. */
const ATTEMPT_LIMIT = { name: 'identify_attempts', max: 120, windowSeconds: 3600 };

interface IdentifyRequest {
  userId: string;
  bytes: Buffer;
  /** An idempotency key, and the id of the result. */
  id?: string;
  /** Defaults to the language of the user's profile. */
  language?: Language;
  signal: AbortSignal;
}

async function askModel(
  { model, log }: Context,
  question: Question<IdentifyAnswer>
): Promise<IdentifyAnswer> {
  try {
    return await model.ask(question);
  } catch (error) {
    if (!(error instanceof ModelFailure)) throw error;
    if (!question.signal?.aborted)
      log.warn({ reason: error.message }, 'identify model call failed');
    throw new Refusal(503, 'identify_failed', 'model is unavailable or returned an invalid answer');
  }
}

async function createIdentification(
  context: Context,
  { userId, bytes, id, language, signal }: Required<IdentifyRequest>
): Promise<Identification> {
  const variants = await transcodeUpload(context, userId, bytes, IDENTIFY_EDGE_PX);
  await enforceRateLimit(context, ATTEMPT_LIMIT, userId);
  const answer = await askModel(context, createIdentifyQuestion(variants.full, language, signal));

  const retentionMs = HISTORY_DAYS * DAY_MS;
  const mediaId = await storeImage(context, variants, { userId, isPrivate: true, retentionMs });
  const createdAt = context.clock.now();
  const row = { ...sanitizeAnswer(answer, language), userId, id, mediaId, language, createdAt };
  if (!(await insertIdentification(context.db, row))) {
    await deleteMedia(context, mediaId);
    throw new Refusal(409, 'conflict', `identification ${id} was created by a concurrent request`);
  }
  return toIdentification(context, { ...row, isSaved: false });
}

export async function identifyImage(
  context: Context,
  request: IdentifyRequest
): Promise<Identification> {
  const { userId, id = randomUUID() } = request;
  const existingRow = await findIdentification(context.db, userId, id);
  if (existingRow) return toIdentification(context, existingRow);

  const language = request.language ?? (await readUser(context, userId)).language;
  return withinDailyLimit(context, userId, 'identify', () =>
    createIdentification(context, { ...request, id, language })
  );
}
