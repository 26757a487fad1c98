import { readFileSync } from 'node:fs';
import { readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import { LANTERNS } from '../../scripts/samples/lanterns';
import { toMidi } from '../../scripts/samples/toMidi';
import { VIA_DEL_PORTO } from '../../scripts/samples/viaDelPorto';

test.each([
  [LANTERNS, { format: 'xf', originalKey: 'C' }],
  [VIA_DEL_PORTO, { format: 'solton', originalKey: 'Dm' }],
])('sample %# is what its script writes, and reads back word for word', (score, expected) => {
  const bytes = new Uint8Array(readFileSync(`assets/samples/${score.fileName}`));
  expect(Buffer.compare(bytes, toMidi(score))).toBe(0);

  const { facts, lines } = parseSong(readMidi(bytes), score.fileName);
  expect(facts).toMatchObject({ ...expected, title: score.title, wordsChannel: 4, warning: null });
  const sung = lines.filter(line => !line.instrumental);
  const words = score.parts.flatMap(part => part.phrases.flatMap(phrase => phrase.words ?? []));
  expect(
    sung.map(line =>
      line.syllables
        .map(({ text }) => text)
        .join('')
        .trim(),
    ),
  ).toEqual(words.map(line => line.replaceAll('-', '')));
});
