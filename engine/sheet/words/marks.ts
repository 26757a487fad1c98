import type { Voice } from '../dialects/types';
import { countOf } from '../stats';
import type { Syllable } from '../types';

interface Conventions {
  /** The dialect defines the slashes as line breaks, so even one is a break. */
  isMarked?: boolean;
  /** A backslash escapes the next character. Elsewhere "\never" starts a paragraph. */
  hasEscapes?: boolean;
}

const ANY_MARK = /[/\\<>^\r&%]/;
const SLASH_AT_EDGE = /^\s*[/\\]+|[/\\]+\s*$/g;
/** Left by web scripts that the file has passed through. */
const ESCAPED_APOSTROPHE = /.\\'/;
const ESCAPES: Record<string, string | undefined> = { r: '\n', n: '\n', t: ' ' };

/**
 * Turns control characters into plain breaks and spaces. The dialects borrow each other's marks so
 * freely that one reader serves them all: a line breaks exactly where its mark stands.
 */
export function readMarks(events: Syllable[], { isMarked, hasEscapes }: Conventions): Voice {
  const marked = events.filter(({ text }) => ANY_MARK.test(text));
  const quotesAreEscaped = marked.some(({ text }) => ESCAPED_APOSTROPHE.test(text));
  const slashBreaks = isMarked || usesSlashes(marked);

  function plainText(text: string): string {
    if (text === '\r') return '\n';
    let plain = text.replace(/\r|&#x[AD];|^\/$/g, '\n').replace(/&quot;/g, '"');
    if (quotesAreEscaped) plain = plain.replace(/\\(?=['"])/g, '');
    if (hasEscapes) plain = plain.replace(/\\([rnt{}[\]])/g, (_, sign) => ESCAPES[sign] ?? sign);
    if (slashBreaks) plain = plain.replace(SLASH_AT_EDGE, '\n');
    return plain
      .replace(/^\n?</, '\n')
      .replace(/^(\n?)>+/, '$1')
      .replace(/^%[-+]?/, '')
      .replace(/[\\^]/g, ' ');
  }

  let next = 0;
  return events.map(event =>
    event === marked[next] ? { tick: event.tick, text: plainText(marked[next++]!.text) } : event,
  );
}

/** Among lines that end in CR, a stray slash is text, as in "Universal/" and "MCA". */
function usesSlashes(marked: Syllable[]): boolean {
  const returns = countOf(marked, ({ text }) => text.includes('\r'));
  return countOf(marked, ({ text }) => text.search(SLASH_AT_EDGE) >= 0) > Math.min(returns / 4, 3);
}
