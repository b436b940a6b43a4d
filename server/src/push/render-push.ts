import type { Language } from '@varda/core/language';
import type { PushMessage } from '@varda/core/push/message';
import type { PushKind, PushPayload } from '@varda/core/push/payload';
import { getPushRouting } from './push-routing.ts';
import { de } from './texts/de.ts';
import { en } from './texts/en.ts';
import { is } from './texts/is.ts';
import type { PushText, PushTexts } from './texts/push-texts.ts';

const TEXTS: Record<Language, PushTexts> = { de, en, is };

export function renderPushText<Kind extends PushKind>(
  { kind, data }: PushPayload<Kind>,
  language: Language
): PushText {
  return TEXTS[language][kind](data);
}

export function toPushMessage(push: { payload: PushPayload; language: Language }): PushMessage {
  const { payload, language } = push;
  const { title, body } = renderPushText(payload, language);
  return { kind: payload.kind, title, body, data: { ...payload.data }, ...getPushRouting(payload) };
}
