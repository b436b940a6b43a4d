export type ArticleBlock =
  | { type: 'heading' | 'callout' | 'bullet' | 'paragraph'; text: string }
  | { type: 'link'; text: string; url: string };

const LINK_PATTERN = /^(?:[-*] +)?\[([^\]]+)\]\(((?:https:\/\/|tel:)\S+)\)$/;
const PREFIX_PATTERNS = [
  ['heading', /^#+ +/],
  ['callout', /^> +/],
  ['bullet', /^[-*] +/],
] as const;

function parseLine(line: string): ArticleBlock {
  const link = LINK_PATTERN.exec(line);
  if (link) return { type: 'link', text: link[1], url: link[2] };
  for (const [type, pattern] of PREFIX_PATTERNS) {
    if (pattern.test(line)) return { type, text: line.replace(pattern, '') };
  }
  return { type: 'paragraph', text: line };
}

/** Parses a Markdown subset in which each non-blank line is one block, with no inline markup. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
