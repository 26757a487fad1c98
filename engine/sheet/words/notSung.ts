import { parseChord } from '../../music/parseChord';
import { hasLetter } from './letters';

const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(pattern => pattern.source).join('|'), 'i');

/** Never part of a song, wherever it stands. */
const NOTICE = anyOf(
  /www\.|https?:|\w@\w+\.|\w\.(com|net|org|it|de|nl|fr|ro|br)\b(?!')(?![ ,]+[a-z]+ [a-z])/,
  /©|\(c\)|copy(right|left)|rights? reserved|not for broadcast|do not duplicate|unregistered/,
  /^\W*(ch|canale|channel|track|traccia) ?\d+ ?[-:.=]|word ?box/,
  /\bs[iy]nch?ro(?!n[iy][sz]e|nic)|\bsequenced|\bs\.r\.l\b|\bs\.p\.a\b|\bmidi ?(file|music)/,
  /\b(lyr(ics?|x)|words|music|kar(aoke)?|seq|midi|arranged|composed|entered|edited)\.? by\b/,
);

/** Words that mark a credit at a song's start or end, but could be sung in the middle of it. */
const CREDIT = anyOf(
  /\bby ?:|^\W*by\.? |\bkaraok|\bmidi|\blyr(ics?|x)\b|\bwords ?[&/]|\bsongwriter|\bsung by/,
  /\bpublishing|\bediti?(on|zion)|\bedizion|^ed[.:] |\bsiae\b|\brecords\b|\bproductions?\b/,
  /\b(sincroniza|sequen[cz]|arreglo|arrang|letra|paroles|musique ?:|musica ?:|testo ?:|durata \d)/,
  /\b(key|capo|tempo|title|artist) ?:|\bkey [a-g][#b]?m?\b(?! \w{2})|\b(19|20)\d\d\b|\d{6}/,
  /transmission of|don.?t copy|\bpresent(s|a):/,
);

const SECTION =
  'intro(duction|duzione)?|outro|verse|chorus|bridge|refrain|couplet|ritornello|strofa|coda|' +
  'ending|interlude|instrumental(e|\\b)|strumentale|instr?|break|fade( out)?|' +
  '(guitar|piano|sax|organ|drum|bass) solo|musical interlude';
const CAPTION = new RegExp(`^[\\W\\d]*(${SECTION})[\\W\\d]*$|^\\W*intro ?:`, 'i');
/** These are sung words too, so they are captions only in brackets. */
const BRACKETED_CAPTION = /^[[(<]\s*(solo|assolo|music|musica|end|fine|guitar|piano|sax|\?)\W*$/i;

export const isNotice = (line: string) => NOTICE.test(line);
export const isCredit = (line: string) => CREDIT.test(line) || NOTICE.test(line);

/** The name of a section, such as "Chorus 2" or "(Instrumental)". */
export function isCaption(line: string): boolean {
  return CAPTION.test(line) || BRACKETED_CAPTION.test(line);
}

/** A row of chord names typed as a line of its own. "A" and "E" alone may be sung. */
function isChordRow(line: string): boolean {
  if (!/^[A-G][^a-ln-z]|^[A-G]b|^[A-G]$/.test(line)) return false;
  const names = line.split(/[\s,|.]+/).filter(hasLetter);
  const isChord = (name: string) => /^[A-G]/.test(name) && parseChord(name)?.isWhole;
  return names.every(isChord) && names.some(name => !/^([AE][mM]?|[DG]o|[ABDE]B)$/.test(name));
}

export function isNeverSung(line: string): boolean {
  return !hasLetter(line) || isNotice(line) || isCaption(line) || isChordRow(line);
}
