import { parseChord } from '../../music/parseChord';
import { hasLetter } from './letters';

const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(pattern => pattern.source).join('|'), 'i');

/** Web addresses, legal notices, channel legends and makers' signatures, wherever they stand. */
const NOTICE = anyOf(
  /www\.|https?:|\w@\w+\.|\w\w\.(com|net|org)\b(?!')/,
  /(^|[\s[(])©|©(\s*\d|$)|\(c\)|copy(right|left)|rights? reserved|not for broadcast|unregistered/,
  /do not duplicate|^\W*((ch|canale) ?\d+\b|(channel|track|traccia) ?\d+ ?[:.=])|word ?box/,
  /\bs[iy]nch?ro\b|\bsequenced|\bs\.r\.l\b|\bs\.p\.a\b|\bmidi ?(file|music)/,
  /\b(lyr(ics?|x)|kar(aoke)?|seq|midi|arranged|composed|entered|edited)\.? by\b/,
);

/** Words that mark a credit at a song's start or end, but could be sung in the middle of it. */
const CREDIT = anyOf(
  /\bby ?:|^\W*by\.? |\w by\. |karaok|\bmidi|\bwords ?[&/]|\bsongwriter/,
  /\blyr(ics?|x)\W*(:|&|\/|and music|enter|s[iy]nc)|(&|\/|music\W+\w+)\W*lyrics\b/,
  /\b(sung|words|music|written|performed|made|s[iy]n?ch?ro) by\b|\bpresent(s|a):/,
  /\bpublishing|\bedition|\bedizion|^ed[.:] |\bsiae\b|\brecords\W*$|\bproductions?\b/,
  /\b(sincroni|sequen[cz]|arreglo|letra\b|durata \d)|\b(paroles|musique|musica?|testo) ?:|^\W*(kar|seq)\b/,
  /\b(key|capo|tempo|title|artist|singer) ?:|\bkey ([b-g][#b]?m?\b|a[#b]?m?( capo|\W*$))/,
  /(?<!\b(in|of|en|nel|del|since) )\b(19|20)\d\d\b|\d{6}|transmission of|don.?t copy/,
);

const SECTION =
  'intro(duction|duzione)?|outro|verse|chorus|bridge|refrain|reprise|couplet|ritornello|strofa|' +
  'coda|ending|(musical )?interlude|i?n?strumenta+le?|instr?|fade out|' +
  'orchestra|(guitar|piano|sax|organ|drum|bass|fiddle|violin|flute)[ /]solo';
const CAPTION = new RegExp(`^[\\W\\d]*(${SECTION})[\\W\\d]*((x|bars)[\\W\\d]*)?$`, 'i');
/** These are sung words too, so they are captions only in brackets. */
const BRACKETED_CAPTION = /^[[(<]\s*(solo|assolo|break|musica?|end|fine|guitar|piano|sax)\W*$/i;

export const isNotice = (line: string) => NOTICE.test(line);
export const isCredit = (line: string) => CREDIT.test(line) || NOTICE.test(line);
export const isSignOff = (line: string) => /^\W*((the )?end|fine?|finish|ende|fim)\W*$/i.test(line);
/** It may go on with the intro's chords or a count. */
export const isIntroCaption = (line: string) => /^\W*intro\b/i.test(line);

/** The name of a section, such as "Chorus 2" or "(Instrumental)". */
export function isCaption(line: string): boolean {
  return CAPTION.test(line) || BRACKETED_CAPTION.test(line) || isIntroCaption(line);
}

/** A row of chord names typed as a line of its own. "A" and "E" alone may be sung. */
function isChordRow(line: string): boolean {
  if (!/^[A-G][^a-ln-z]|^[A-G]b|^[A-G]$/.test(line)) return false;
  const names = line.split(/[\s,|.]+/).filter(hasLetter);
  const isChord = (name: string) => /^[A-G]/.test(name) && parseChord(name)?.isWhole;
  return names.every(isChord) && names.some(name => !/^([AE][mM]?|[DG]o|[ABDE]B)$/.test(name));
}

/** A line that holds no words to sing. */
export function isFiller(line: string): boolean {
  return !hasLetter(line) || isCaption(line) || isChordRow(line);
}
