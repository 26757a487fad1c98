import type { Names } from '../dialects/types';
import { streamsOfKind, type Source } from '../source';
import { lettersOf } from '../words/letters';
import { isCredit, isNotice } from '../words/notSung';

const PART =
  'piano|keyboards?|organ|bass[oe]?|drums?|drum ?kit|percussion|guitar(ra)?|gtr|strings?|brass|' +
  'violin[oi]?|viola|(violon)?cello|flute|clarinet|oboe|trumpet|sax(ophone)?|horns?|synth|pad|' +
  'choir|vocals?|voice|soprano?|alto|tenor|melod(y|ia|ie)|lead|rhythm|chords?|lyrics?|words|text|' +
  'acoustic|electric|grand|church|clean|main|right|left|hand|solo';
const DEFAULT_NAME =
  'untitled|unnamed|unknown|no ?name|senza titolo|sans titre|sin t.tulo|unbenannt|title|artist|' +
  'soft|karaoke|new|song|seq(uence)?|track|trk|tk|traccia|spur|piste|pista|staff|tempo|master|' +
  'conductor|control|setup|system|sysex|specials|marker|midi|file|export|default|winjammer|demo|' +
  'gm|gs|xg|reset|intro';
/** A track's name that is made only of a sequencer's defaults and the names of instruments. */
const PART_NAME = new RegExp(`^(?:${PART}|${DEFAULT_NAME}|[\\s\\d()[\\]<>*#?.,:_=-])*$`, 'i');
/** Where a file declares a title, "Solo" or "New Song" may be the real one; these never are. */
const PLACEHOLDER =
  /^[\s!-@]{0,2}$|^[\s!-/:-@]*$|^\W*(untitled|unknown|title|artist|soft karaoke|words|melody|piano|bass|drums|tempo|track)[\s!-@]*$/i;
const LABEL = /^(title|titre|titolo|titel|song|artist[ae]?|interprete|performer|by)\s*:\s*/i;
const CREDIT_TAIL = /\s*[-(,;]\s*\(?(kar|seq|s[iy]nch?ro|midi|transcribed|composed)\w*\b.*$/i;
const EXTENSION = /\.(midi?|kar|rmi)$/i;

function clean(name = ''): string {
  if (name === '') return name;
  return (
    name
      // eslint-disable-next-line no-control-regex -- names are padded with all kinds of bytes
      .replace(/[\x00-\x1f\x7f-\x9f\ufffd_]/g, ' ')
      .replace(/\\(?=['"])/g, '')
      // Tune 1000 pads a title and adds its writers.
      .replace(/\s{2,};.*$/, '')
      .replace(/^[\s<>*~=-]+|[\s<>*~=-]+$/g, '')
      .replace(LABEL, '')
      .replace(CREDIT_TAIL, '')
      .replace(EXTENSION, '')
      .replace(/^"([^"]*)"$/, '$1')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  );
}

const MAX_NAME_LENGTH = 120;
const cleanAll = (names: (string | null | undefined)[]) =>
  names.map(name => clean(name?.slice(0, MAX_NAME_LENGTH)));

const isTitle = (name: string) => !PLACEHOLDER.test(name) && !isNotice(name);
const isArtist = (name: string) => !PLACEHOLDER.test(name) && !isCredit(name);

/** A file named "Artist - Title.mid" gives both. */
export function namesInFileName(fileName: string): Names & { title: string } {
  const name = fileName.replace(EXTENSION, '').replace(/_/g, ' ').trim().normalize('NFC');
  const [, artist, title] = /^(?:\d+\s*[-.]\s+)?(.+?) - (.+)$/.exec(name) ?? [];
  if (!artist || !title) return { title: name || fileName };
  return /^\d{1,2}$/.test(artist) ? { title } : { title, artist };
}

/** Padding parts a title from its artist, or from the short file name that Solton puts first. */
function columnsOf(name: string): string[] {
  const [first = '', second = ''] = cleanAll(name.trim().split(/\s{4,}(?![\s;])/));
  const isShortName = first.length <= 8 && lettersOf(second).startsWith(lettersOf(first));
  return second && isShortName ? [second] : [first, second];
}

/** The first track's name is the song's, unless that track is one player's part among others. */
export function namesInFirstTrack({ midi, streams }: Source, fileName: string): Names {
  if (midi.trackHasNotes.length > 1 && midi.trackHasNotes[0]) return {};
  const name = streamsOfKind(streams, 'trackName').find(({ track }) => track === 0)?.events[0];
  const [title = '', artist] = columnsOf(name?.text ?? '');
  if (PART_NAME.test(title)) return {};

  // The file's name is the better one if this is only its start, or holds the artist as well.
  const filed = namesInFileName(fileName);
  const [own, filedTitle] = [lettersOf(title), lettersOf(filed.title)];
  const isCutShort =
    own.length >= 6 && filedTitle.length > own.length && filedTitle.startsWith(own);
  const holdsBoth =
    filed.artist && own.includes(filedTitle) && own.includes(lettersOf(filed.artist));
  if (isCutShort || holdsBoth) return {};
  const [, quoted, performer] = /^"(.+)" (?:by|-) (.+)$/.exec(title) ?? [];
  return quoted ? { title: quoted, artist: performer } : { title, artist };
}

/** Takes the first real title and the first real artist, with the file's name as the last resort. */
export function chooseNames(found: Names[], fileName: string) {
  const filed = namesInFileName(fileName);
  const title = cleanAll(found.map(names => names.title)).find(isTitle) ?? filed.title;
  const artist = cleanAll(found.map(names => names.artist)).find(isArtist) ?? filed.artist;
  return { title, artist: artist ?? null };
}
