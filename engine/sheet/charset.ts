import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { bytesOf } from '../midi/bytes';

/** Turns texts of one character per byte into real text. A character may span two of them. */
export type Decode = (raws: string[]) => string[];

/* eslint-disable no-control-regex -- NUL pads text, and the escape character starts ISO-2022 */
const NOT_ASCII = /[\x1b\x80-\xff]/;
const NUL = /\0/g;
/* eslint-enable no-control-regex */
/** A few verses. chardet is slow on a phone, and more would tell it nothing new. */
const SAMPLE_BYTES = 1024;

/** Whether decoding would change nothing. */
export const isPlain = (raw: string) => !NOT_ASCII.test(raw) && !raw.includes('\0');

/** One character set serves a whole song: the one it declares, else the one that chardet names. */
export function songDecoder(declared: string | undefined, texts: string[]): Decode {
  let charset = declared;
  return raws => {
    const joined = raws.join('');
    if (!NOT_ASCII.test(joined)) return raws.map(raw => raw.replace(NUL, ''));
    charset ??= detect([...texts, joined]);
    const decoder = new TextDecoder(charset);
    const bytes = bytesOf(joined);
    let end = 0;
    return raws.map(({ length }) => {
      const part = bytes.subarray(end, (end += length));
      return decoder.decode(part, { stream: true }).replace(NUL, '');
    });
  };
}

function detect(texts: string[]): string | undefined {
  const telling = [...new Set(texts)].filter(text => NOT_ASCII.test(text));
  telling.sort((a, b) => b.length - a.length);
  // chardet takes NUL padding for UTF-16.
  const text = telling.join(' ').replace(NUL, '');
  const start = Math.max(0, Math.min(text.search(NOT_ASCII), text.length - SAMPLE_BYTES));
  const names = analyse(bytesOf(text.slice(start, start + SAMPLE_BYTES))).map(({ name }) => name);
  return names.find(name => (normalizeEncoding(name) ?? 'replacement') !== 'replacement');
}
