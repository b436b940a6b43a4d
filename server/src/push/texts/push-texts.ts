import { formatCoordinates } from '@varda/core/format-coordinates';
import type { PushDataByKind, PushKind, SafetyAlertData } from '@varda/core/push/payload';

export interface PushText {
  title: string;
  body: string;
  /** Paragraphs that follow `body` when the push is also sent by mail. */
  mailParagraphs?: string[];
}

export type PushTexts = { [Kind in PushKind]: (data: PushDataByKind[Kind]) => PushText };

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Day, month and 24-hour time in Iceland's time zone. */
export function formatInstant(instant: string, locale: string): string {
  const formatter =
    formatters.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone: 'Atlantic/Reykjavik',
    });
  formatters.set(locale, formatter);
  return formatter.format(new Date(instant));
}

export function formatDestination({ destName, destLat, destLng }: SafetyAlertData): string {
  return `${destName} (${formatCoordinates({ lat: destLat, lng: destLng })})`;
}

/** Returns null if the phone never reported a fix. */
export function formatLastFix(
  { lastLat, lastLng, lastAccuracyM, lastFixAt }: SafetyAlertData,
  formatTime: (instant: string) => string
): string | null {
  if (lastLat === null || lastLng === null || lastFixAt === null) return null;
  const coordinates = formatCoordinates({ lat: lastLat, lng: lastLng });
  return `${coordinates} (±${Math.ceil(lastAccuracyM ?? 0)} m), ${formatTime(lastFixAt)}`;
}
