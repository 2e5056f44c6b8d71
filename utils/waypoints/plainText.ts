import { decodeHTMLStrict } from 'entities/decode';

const BLOCKS = 'p|div|li|ul|ol|tr|table|h[1-6]|hr|pre|blockquote|center';
const INLINE = 'a|b|i|u|em|strong|span|font|img|td|th|html|body|script|style|iframe|sub|sup|small';

/** "Depth <2 m" and "<north side>" are not HTML. */
const IS_HTML = new RegExp(
  String.raw`<\/?(?:br|${BLOCKS}|${INLINE})\s*(?:\/?>|\s[\w:-]+\s*=)`,
  'i',
);

const UNSEEN = /<!--[^]*?(?:-->|$)|<(script|style|head)\b[^]*?(?:<\/\1\s*>|$)/gi;
const BREAK = new RegExp(String.raw`<\/?(?:br|${BLOCKS})\b[^<>]*>`, 'gi');
const CELL = /<\/t[dh]\s*>/gi;
const TAG = /<[/!?]?[a-z][^<>]*>/gi;

function withoutTags(html: string): string {
  return html
    .replace(UNSEEN, '')
    .replace(BREAK, '\n')
    .replace(CELL, ' ')
    .replace(TAG, '')
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** A hundred times the longest notes, which leaves room for markup. */
const MOST_READ = 1_000_000;

/** A description as it would read on a page. Its links and pictures are dropped, not followed. */
export function plainText(description: string): string {
  const lines = description.slice(0, MOST_READ).replace(/\r\n?/g, '\n');
  const text = lines.includes('<') && IS_HTML.test(lines) ? withoutTags(lines) : lines;
  return (text.includes('&') ? decodeHTMLStrict(text) : text)
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();
}
