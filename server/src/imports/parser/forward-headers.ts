/** The header of a forwarded mail, as a mail client quotes it in the body. */
interface ForwardHeader {
  from?: string;
  date?: string;
  subject?: string;
}

export interface UnwrappedText {
  /** The text without quote markers and forward headers. */
  body: string;
  /** The header of the provider's mail. Empty if the text is not a forward. */
  original: ForwardHeader;
}

type HeaderField = keyof ForwardHeader | 'to' | 'cc' | 'replyTo';

interface HeaderBlock {
  header: ForwardHeader;
  lineCount: number;
}

const FIELD_LABELS: [HeaderField, RegExp][] = [
  ['from', /^(from|von|frá|sendandi|de)$/i],
  ['date', /^(date|sent|datum|gesendet|dagsetning|dags\.?|sendur)$/i],
  ['subject', /^(subject|betreff|efni|viðfangsefni)$/i],
  ['to', /^(to|an|til|viðtakandi)$/i],
  ['cc', /^(cc|kopie( \(cc\))?|afrit)$/i],
  ['replyTo', /^(reply-to|antwort an|svara( til)?)$/i],
];

/** Gmail's plain text renders a bold label as `*From:*`. */
const HEADER_LINE = /^\*?([^:*]{2,14}?) ?:\*? ?(.*)$/;
const SEPARATOR_LINE =
  /^[-\s]*(begin |anfang der |upphaf )?(forwarded message|original message|weitergeleiteten? nachricht|ursprüngliche nachricht|(áframsen|framsen|upprunaleg)\p{L}* (skilaboð|skeyti|póst)\p{L}*)[-:\s]*$/iu;
const ATTRIBUTION_LINE =
  /^(?:on|am|þann) (?=.*\d)(?=.*@)(.{6,200}?)\b(?:wrote|schrieb|skrifaði)(?: .{0,200})?:$/i;
const UNBROKEN_HEADER = /^-{3,} [^-]{5,40} -{3,} (?:From|Von):/;
const UNBROKEN_LABEL = /(?=(?:From|Von|To|An|CC|Cc|Sent|Gesendet|Subject|Betreff): )/;
const FORWARD_PREFIX = /^(?:(?:fwd?|wg|fs|áfr\p{L}*): ?)+/iu;
const EMAIL_ADDRESS = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/;

export function removeForwardPrefix(subject: string): string {
  return subject.replace(FORWARD_PREFIX, '');
}

/** Outlook separates the forwarded mail with a line of underscores. */
function isSeparator(line: string): boolean {
  return SEPARATOR_LINE.test(line) || /^_+$/.test(line);
}

function splitUnquotedLines(text: string): string[] {
  return (
    text
      .split('\n')
      .map((line) => line.replace(/^[>\s]+/, '').trimEnd())
      // Yahoo Mail writes the whole header on the separator's line.
      .flatMap((line) => (UNBROKEN_HEADER.test(line) ? line.split(UNBROKEN_LABEL) : line))
  );
}

function parseHeaderLine(line = ''): { field: HeaderField; value: string } | undefined {
  const [, label = '', value = ''] = HEADER_LINE.exec(line) ?? [];
  const field = FIELD_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
  return field && { field, value };
}

function readLabelledHeader(lines: readonly string[], startIndex: number): HeaderBlock | null {
  const values: Partial<Record<HeaderField, string>> = {};
  // A repeated label, such as a second "Date:", belongs to the body.
  const hasNewField = (lineIndex: number): boolean => {
    const field = parseHeaderLine(lines[lineIndex])?.field;
    return field !== undefined && !(field in values);
  };

  let index = startIndex;
  for (;;) {
    const headerLine = parseHeaderLine(lines[index]);
    if (!headerLine || headerLine.field in values) break;
    values[headerLine.field] = headerLine.value;
    index += 1;
    // One line between two fields is a wrapped value, or a blank line from Apple Mail's HTML.
    if (!parseHeaderLine(lines[index]) && hasNewField(index + 1)) {
      values[headerLine.field] = `${headerLine.value} ${lines[index]}`.trim();
      index += 1;
    }
  }

  const { date, subject } = values;
  const from = EMAIL_ADDRESS.exec(values.from ?? '')?.[0];
  // A bus ticket also has "From:", "To:" and "Date:", but neither an address nor a subject.
  const isMailHeader = 'from' in values && 'date' in values && (from || 'subject' in values);
  return isMailHeader ? { header: { from, date, subject }, lineCount: index - startIndex } : null;
}

/** Reads "On <date>, <sender> wrote:", which can be wrapped onto a second line. */
function readAttribution(lines: readonly string[], startIndex: number): HeaderBlock | null {
  for (const lineCount of [1, 2]) {
    const line = lines.slice(startIndex, startIndex + lineCount).join(' ');
    const date = ATTRIBUTION_LINE.exec(line)?.[1];
    if (date) return { header: { date, from: EMAIL_ADDRESS.exec(line)?.[0] }, lineCount };
  }
  return null;
}

/** Removes the forward headers from `text`, so that their dates cannot be taken for a booking's. */
export function unwrapForward(text: string): UnwrappedText {
  const lines = splitUnquotedLines(text);
  const headers: ForwardHeader[] = [];
  const bodyLines: string[] = [];
  for (let index = 0; index < lines.length;) {
    const block = readLabelledHeader(lines, index) ?? readAttribution(lines, index);
    if (block) headers.push(block.header);
    else if (!isSeparator(lines[index])) bodyLines.push(lines[index]);
    index += block?.lineCount ?? 1;
  }
  const original = headers.find(({ subject = '' }) => !FORWARD_PREFIX.test(subject));
  return { body: bodyLines.join('\n').trim(), original: original ?? headers.at(-1) ?? {} };
}
