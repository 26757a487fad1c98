// Writes the widths that the chord sheet wraps by. Run it after changing the bundled fonts:
//   npx tsx scripts/fontAdvances.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkit';

const ROOT = join(__dirname, '..');

/** The font's characters up to `lastCode`, grouped by advance in thousandths of an em. */
function advancesOf(fontName: string, lastCode: number): Record<number, string> {
  const font = create(readFileSync(join(ROOT, `assets/fonts/${fontName}.ttf`)));
  if ('fonts' in font) throw new Error(`${fontName} is a collection of fonts.`);
  const groups: Record<number, string> = {};
  for (const code of font.characterSet.filter(each => each <= lastCode)) {
    const character = String.fromCodePoint(code);
    if (character !== ' ' && /[\p{C}\p{M}\p{Z}]/u.test(character)) continue;
    const advance = Math.ceil((1000 * font.glyphForCodePoint(code).advanceWidth) / font.unitsPerEm);
    groups[advance] = (groups[advance] ?? '') + character;
  }
  return groups;
}

const advances = {
  lyric: advancesOf('Roboto-Regular', 0x2122),
  chord: advancesOf('Roboto-Bold', 0xff),
};
writeFileSync(
  join(ROOT, 'engine/sheet/display/advances.json'),
  `${JSON.stringify(advances, null, 2)}\n`,
);
