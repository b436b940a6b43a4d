import { typedText } from '@varda/core/fields';
import {
  polygonSchema,
  WARNING_COLORS,
  type Warning,
  type WarningColor,
} from '@varda/core/hazards/warning';
import type { LocalText } from '@varda/core/language';
import { z } from 'zod';
import { timestampSchema } from './fields.ts';
import type { CapMessageReference } from './met-office.ts';

export interface CapMessage {
  identifier: string;
  /** The identifiers of the messages that this one updates or cancels. */
  replacedIdentifiers: string[];
  warnings: Warning[];
}

const MAX_ACTIVE_MESSAGES = 500;
const COLOR_BY_SEVERITY: Partial<Record<string, WarningColor>> = {
  Severe: 'orange',
  Extreme: 'red',
};

/** The JSON is converted XML, in which a repeatable element is absent, one value or an array. */
function toRepeatable<T>(schema: z.ZodType<T>): z.ZodType<T[]> {
  return z.preprocess((value) => [value ?? []].flat(), z.array(schema)).default([]);
}

const identifierSchema = typedText(200).min(1);
const optionalTextSchema = typedText(20_000).nullish();
const referencesSchema = z
  .array(z.object({ sender: z.string(), identifier: identifierSchema, sent: z.string() }))
  .max(MAX_ACTIVE_MESSAGES);

const infoSchema = z.object({
  language: optionalTextSchema,
  event: typedText(500).min(1),
  headline: optionalTextSchema,
  description: optionalTextSchema,
  instruction: optionalTextSchema,
  severity: optionalTextSchema,
  effective: timestampSchema.nullish(),
  onset: timestampSchema.nullish(),
  expires: timestampSchema.nullish(),
  parameter: toRepeatable(z.object({ valueName: optionalTextSchema, value: optionalTextSchema })),
  area: toRepeatable(z.object({ areaDesc: optionalTextSchema, polygon: toRepeatable(z.string()) })),
});
type CapInfo = z.infer<typeof infoSchema>;

const messageSchema = z.object({
  alert: z.object({
    identifier: identifierSchema,
    sent: timestampSchema,
    status: z.string(),
    msgType: z.string(),
    references: optionalTextSchema,
    info: z.unknown().optional(),
  }),
});

export function parseCapReferences(body: unknown): CapMessageReference[] {
  return referencesSchema.parse(body);
}

/** One invalid polygon makes the area unknown, because the others would understate it. */
function parsePolygons({ area }: CapInfo): Warning['polygons'] {
  const parsePosition = (latLng: string): number[] => latLng.split(',').map(Number).reverse();
  const polygons = area
    .flatMap(({ polygon }) => polygon)
    .map((polygon) => polygon.trim().split(/\s+/).map(parsePosition));
  return z.array(polygonSchema).safeParse(polygons).data ?? [];
}

function parseColor({ parameter, severity }: CapInfo): WarningColor {
  const colorName = parameter.find(({ valueName }) => valueName === 'Color')?.value?.toLowerCase();
  const color = WARNING_COLORS.find((candidate) => candidate === colorName);
  return color ?? COLOR_BY_SEVERITY[severity ?? ''] ?? 'yellow';
}

function toWarning(id: string, sent: Date, info: CapInfo, icelandicInfo?: CapInfo): Warning {
  function localize(getText: (source: CapInfo) => string): LocalText {
    return { en: getText(info), is: icelandicInfo && getText(icelandicInfo) };
  }
  return {
    id,
    color: parseColor(info),
    headline: localize(({ headline, event }) => headline || event),
    description: localize(({ description, instruction }) =>
      [description, instruction].filter(Boolean).join('\n\n')
    ),
    areaName: localize(({ area }) => area.flatMap(({ areaDesc }) => areaDesc || []).join(', ')),
    polygons: parsePolygons(info),
    onset: (info.onset ?? info.effective ?? sent).toISOString(),
    expires: info.expires?.toISOString() ?? null,
  };
}

/** `references` is a space-separated list of `sender,identifier,sent`. */
function parseReplacedIdentifiers(references: string): string[] {
  return references.split(/\s+/).flatMap((reference) => reference.split(',')[1] ?? []);
}

/** Parses one CAP 1.2 message. Throws if `body` may hold a warning that cannot be read. */
export function parseCapMessage(body: unknown): CapMessage {
  const { identifier, sent, status, msgType, references, info } = messageSchema.parse(body).alert;
  if (status !== 'Actual') return { identifier, replacedIdentifiers: [], warnings: [] };

  const isReplacement = msgType === 'Update' || msgType === 'Cancel';
  const replacedIdentifiers = isReplacement ? parseReplacedIdentifiers(references ?? '') : [];
  if (msgType === 'Cancel') return { identifier, replacedIdentifiers, warnings: [] };

  const infos = toRepeatable(infoSchema).parse(info);
  if (infos.length === 0) throw new Error(`CAP message ${identifier} has no info element`);
  const icelandicInfos = infos.filter(({ language }) => language?.startsWith('is'));
  // CAP's default language is en-US.
  const englishInfos = infos.filter(({ language }) => (language ?? 'en').startsWith('en'));
  const warnings = (englishInfos.length > 0 ? englishInfos : infos).map((primaryInfo, index) =>
    toWarning(`${identifier}-${index}`, sent, primaryInfo, icelandicInfos[index])
  );
  return { identifier, replacedIdentifiers, warnings };
}
