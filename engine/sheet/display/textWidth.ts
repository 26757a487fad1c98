import advances from './advances.json';

/** Chinese, Japanese and Korean, whose signs are an em wide and break without a hyphen. */
export const IDEOGRAPHIC = /[\u2e80-\ud7a3\uf900-\ufaff\uff01-\uff60]/;
export const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const ACCENT = /[\u0300-\u036f\u3099\u309a]/;
/** Hebrew, Arabic, Thai and half-width kana. */
const NARROW = /[\u0590-\u06ff\u0e00-\u0e7f\uff61-\uff9f]/;

/** The system draws what the bundled font lacks, so this errs on the wide side. */
function guessAdvance(character: string): number {
  if (ACCENT.test(character)) return 0;
  if (IDEOGRAPHIC.test(character)) return 1;
  return NARROW.test(character) ? 0.7 : 1.3;
}

function measurer(groups: Record<string, string>) {
  const known = new Map<string, number>();
  for (const [advance, characters] of Object.entries(groups)) {
    for (const character of characters) known.set(character, Number(advance) / 1000);
  }
  return (text: string) => {
    let ems = 0;
    for (const character of text) ems += known.get(character) ?? guessAdvance(character);
    return ems;
  };
}

/** Widths in ems, without kerning, which all but always tightens. */
export const lyricEms = measurer(advances.lyric);
export const chordEms = measurer(advances.chord);
