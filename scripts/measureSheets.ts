// Opens every file of the corpus that has chords in the browser build, and measures its drawn sheet:
//   npx tsx scripts/measureSheets.ts
import { corpusFiles } from './bench/corpus';
import { songsWithChords } from './bench/display/songs';
import { AppDriver } from './browser/appDriver';
import { SCREENS } from './browser/chromium';
import { serveBuild } from './browser/serveBuild';
import { measureSheet } from './browser/sheetBoxes';

const MOST_MISALIGNMENT = 2;
/** The files take turns at these. Sizes are fractions of their sliders. */
const VIEWS = [
  { screen: SCREENS.phone, lyric: 0.125, chord: 0.17, notation: 'International' },
  { screen: SCREENS.smallPhone, lyric: 0.2, chord: 0.5, notation: 'Italian' },
  { screen: SCREENS.tablet, lyric: 0.33, chord: 0.37, notation: 'Italian' },
  { screen: { width: 320, height: 2400 }, lyric: 1, chord: 1, notation: 'International' },
];

async function main() {
  const songs = [...songsWithChords(corpusFiles())];
  const build = await serveBuild();
  const misalignments: number[] = [];
  let faulty = 0;
  for (const [index, song] of songs.entries()) {
    const view = VIEWS[index % VIEWS.length]!;
    // A fresh install for each, as many files share a title.
    const app = new AppDriver(build.url);
    try {
      await app.launch({ screen: view.screen });
      await app.addFiles([song.file]);
      await app.openTab('Settings');
      await app.button(view.notation).click();
      await app.slide('Lyric size', view.lyric);
      await app.slide('Chord size', view.chord);
      await app.openSong(song.facts.title);
      for (let press = 0; press < index % 7; press++) await app.button('Key up').click();
      const measure = await measureSheet(app.page, song.lines);
      const off = measure.misalignments.filter(px => px > MOST_MISALIGNMENT);
      const faults = [
        ...measure.faults,
        ...off.map(px => `a chord is ${px} px off`),
        ...app.faults,
      ];
      misalignments.push(...measure.misalignments);
      if (faults.length > 0) faulty++;
      console.log([`${song.path}: ${faults.length} faults`, ...faults].join('\n  '));
    } finally {
      await app.close();
    }
  }
  await build.close();
  const worst = misalignments.reduce((most, px) => Math.max(most, px), 0);
  console.log(`${songs.length} files, ${faulty} with faults`);
  console.log(`${misalignments.length} chords on syllables, at most ${worst.toFixed(2)} px off`);
  process.exitCode = faulty > 0 ? 1 : 0;
}

void main();
