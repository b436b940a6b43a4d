// Serializes the iCalendar (RFC 5545) values that a trip export uses. ical.js would add 100 kB to
// the phone bundles.

/** Serialized values by property name. A name can have parameters, as in `DTEND;VALUE=DATE`. */
export type Properties = Record<string, string | null>;

const MAX_LINE_BYTES = 75;
const encoder = new TextEncoder();

/** TEXT can escape a line feed. Other control characters become spaces. */
export function serializeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[^ -~\u00a0-\uffff]/g, ' ');
}

/** `date` is `YYYY-MM-DD`. */
export function serializeDate(date: string): string {
  return date.replaceAll('-', '');
}

export function serializeDateTime(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Splits `line` between code points. Each continuation line starts with a space. */
function foldLine(line: string): string {
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

/** Omits null and empty `properties`. `subcomponents` are results of this function. */
export function serializeComponent(
  name: string,
  properties: Properties,
  subcomponents: string[] = []
): string {
  const contentLines = Object.entries(properties)
    .filter(([, value]) => value)
    .map(([key, value]) => `${foldLine(`${key}:${value}`)}\r\n`);
  return [`BEGIN:${name}\r\n`, ...contentLines, ...subcomponents, `END:${name}\r\n`].join('');
}
