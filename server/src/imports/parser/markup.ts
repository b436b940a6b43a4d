import { jsonrepair, JSONRepairError } from 'jsonrepair';
import { parse, type HTMLElement } from 'node-html-parser';

/** A schema.org item, from JSON-LD or microdata. */
export type MarkupNode = Record<string, unknown>;

const MARKUP_HINT = /ld\+json|itemscope/i;

/** A `<div>` inside a `<p>` closes it, which would separate a reservation from its properties. */
const RESERVATION_PARAGRAPH = /<p(?=\s[^>]{0,200}schema\.org\/\w+Reservation)/gi;

/** Repairs only invalid JSON, because jsonrepair can alter a valid string that has a bracket. */
function parseLenientJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return JSON.parse(jsonrepair(text));
  }
}

/** Tolerates trailing commas and similar errors. Returns null for a script beyond repair. */
function parseJsonLd(script: HTMLElement): unknown {
  try {
    return parseLenientJson(script.rawText.replace(/<!--|-->|<!\[CDATA\[|\]\]>/g, ''));
  } catch (error) {
    if (error instanceof JSONRepairError || error instanceof SyntaxError) return null;
    throw error;
  }
}

function readPropertyValue(element: HTMLElement): unknown {
  if (element.hasAttribute('itemscope')) return readMicrodataItem(element);
  if (element.tagName === 'LINK') return element.getAttribute('href');
  return element.getAttribute('content') ?? element.getAttribute('datetime') ?? element.text;
}

/** Lists the descendants with `itemprop`, except those inside a nested item. */
function listPropertyElements(parent: HTMLElement): HTMLElement[] {
  return parent.children.flatMap((child) => [
    ...(child.hasAttribute('itemprop') ? [child] : []),
    ...(child.hasAttribute('itemscope') ? [] : listPropertyElements(child)),
  ]);
}

function readMicrodataItem(element: HTMLElement): MarkupNode {
  const properties = listPropertyElements(element).map((child) => [
    child.getAttribute('itemprop'),
    readPropertyValue(child),
  ]);
  return { ...Object.fromEntries(properties), '@type': element.getAttribute('itemtype') };
}

/** Lists every object in `value`, so that `@graph` and other containers need no special case. */
function flattenNodes(value: unknown): MarkupNode[] {
  if (typeof value !== 'object' || value === null) return [];
  const descendants = Object.values(value).flatMap(flattenNodes);
  return Array.isArray(value) ? descendants : [value as MarkupNode, ...descendants];
}

/** Returns all JSON-LD and microdata items in `html`, nested items included. */
export function listMarkupNodes(html: string): MarkupNode[] {
  if (!MARKUP_HINT.test(html)) return [];
  const root = parse(html.replace(RESERVATION_PARAGRAPH, '<div'), { parseNoneClosedTags: true });
  const jsonLd = root.querySelectorAll('script[type*="ld+json" i]').map(parseJsonLd);
  const microdata = root.querySelectorAll('[itemscope]:not([itemprop])').map(readMicrodataItem);
  return flattenNodes([jsonLd, microdata]);
}
