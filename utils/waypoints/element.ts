import { parse, type TNode } from 'txml/txml';
import { UserError } from '../errors';
import type { Span } from './outline';
import { damagedAt } from './refusals';

export type Element = TNode;

/** Far more than any point has. Each costs memory, and each one nested costs stack. */
const MOST_TAGS = 50_000;

/** txml takes these for HTML's, and never returns from one that is not closed. */
const RAW_TEXT_TAGS = /<\/?(?:script|style)\b/g;

const LONGEST_TEXT = 100_000;

/** Cuts the middle out of any endless text, such as a pasted picture. Its end may close a CDATA. */
function bounded(xml: string): string {
  if (xml.length <= MOST_TAGS) return xml;
  const pieces = xml.split('<', MOST_TAGS);
  if (pieces.length === MOST_TAGS) throw new RangeError('Too many tags');
  return pieces
    .map((piece) =>
      piece.length > 2 * LONGEST_TEXT
        ? piece.slice(0, LONGEST_TEXT) + piece.slice(-LONGEST_TEXT)
        : piece,
    )
    .join('<');
}

function parsed(xml: string): Element {
  // An element that is left open takes in the empty one after it.
  const nodes = parse(`${xml.replace(RAW_TEXT_TAGS, (tag) => tag.toUpperCase())}<end></end>`, {
    selfClosingTags: [],
    keepWhitespace: true,
    decodeEntities: xml.includes('&'),
  });
  if (nodes.length !== 2) throw new SyntaxError('An element is not closed');
  return nodes[0] as Element;
}

/** What `read` makes of one element. Bad XML, or nesting that fills the stack, is damage. */
export function readElement<T>(text: string, span: Span, read: (element: Element) => T): T {
  try {
    return read(parsed(bounded(text.slice(span.start, span.end))));
  } catch {
    throw new UserError(damagedAt(text, span.start));
  }
}

/** In lower case, and without its namespace. */
export const nameOf = ({ tagName }: Element): string =>
  tagName.slice(tagName.indexOf(':') + 1).toLowerCase();

export type Children = Record<string, Element | undefined>;

/** The first child of each name. */
export function childrenOf(parent: Element | undefined): Children {
  const named: Children = Object.create(null);
  for (const child of parent?.children ?? [])
    if (typeof child !== 'string') named[nameOf(child)] ??= child;
  return named;
}

/** The first element at any depth that passes the test. */
export function firstWithin(
  parent: Element,
  test: (element: Element) => boolean,
): Element | undefined {
  for (const child of parent.children) {
    if (typeof child === 'string') continue;
    const found = test(child) ? child : firstWithin(child, test);
    if (found) return found;
  }
  return undefined;
}

function contentOf(element: Element | undefined, inner: (child: Element) => string): string {
  let content = '';
  for (const child of element?.children ?? [])
    content += typeof child === 'string' ? child : inner(child);
  return content;
}

export const textOf = (element: Element | undefined): string => contentOf(element, textOf);

/** The text with the tags within it, for a description whose HTML was not escaped. */
export const markupOf = (element: Element | undefined): string =>
  contentOf(element, (child) =>
    child.children.length > 0
      ? `<${child.tagName}>${markupOf(child)}</${child.tagName}>`
      : `<${child.tagName}>`,
  );
