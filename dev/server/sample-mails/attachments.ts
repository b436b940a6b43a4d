/** Builds a one-page PDF with `lines` in Helvetica. The text must be Latin-1. */
export function createPdf(lines: readonly string[]): Buffer {
  const textOperators = lines.map((line) => `(${line.replace(/[\\()]/g, '\\$&')}) '`);
  const content = ['BT /F1 12 Tf 16 TL 56 780 Td', ...textOperators, 'ET'].join('\n');
  return wrapPdfContent(Buffer.from(content, 'latin1'));
}

/** Builds a one-page PDF around the content stream `content`, which is encoded with `filters`. */
export function wrapPdfContent(content: Buffer, filters: readonly string[] = []): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 5 0 R /Resources << /Font << /F1 4 0 R >> >> >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    `<< /Length ${content.length} /Filter [${filters.join(' ')}] >>\nstream\n${content.toString('latin1')}\nendstream`,
  ];
  let file = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + crossReferences + trailer, 'latin1');
}

/** Builds an iCalendar file. Each argument lists the property lines of one event. */
export function createCalendar(...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

export function createJsonLdScript(node: object): string {
  return `<script type="application/ld+json">${JSON.stringify(node)}</script>`;
}
