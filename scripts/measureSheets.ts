// Opens every file of the corpus that has chords in the browser build, and measures its drawn sheet:
//   npx tsx scripts/measureSheets.ts
import { corpusFiles } from './bench/corpus';
import { songsWithChords, type ReadSong } from './bench/display/songs';
import { AppDriver } from './browser/appDriver';
import { serveBuild } from './browser/serveBuild';
import { measureSheet } from './browser/sheetBoxes';

const MOST_MISALIGNMENT = 2;
/** The batches take turns at these. Sizes are fractions of their sliders. */
const VIEWS = [
  { width: 390, lyric: 0.125, chord: 0.17, notation: 'International' },
  { width: 320, lyric: 0.2, chord: 0.5, notation: 'Italian' },
  { width: 1180, lyric: 0.33, chord: 0.37, notation: 'Italian' },
  { width: 320, lyric: 1, chord: 1, notation: 'International' },
];

const BATCH_SIZE = 8;

/** Batches in which a title picks out one row of the Library. */
function batchesOf(songs: ReadSong[]): ReadSong[][] {
  const mentions = ({ facts }: ReadSong, other: ReadSong) =>
    `${facts.title} ${facts.artist}`.toLowerCase().includes(other.facts.title.toLowerCase());
  const batches: ReadSong[][] = [];
  for (const song of songs) {
    const batch = batches.find(
      each => each.length < BATCH_SIZE && !each.some(s => mentions(s, song) || mentions(song, s)),
    );
    if (batch) batch.push(song);
    else batches.push([song]);
  }
  return batches;
}

async function main() {
  const songs = [...songsWithChords(corpusFiles())];
  const build = await serveBuild();
  const misalignments: number[] = [];
  let faulty = 0;
  for (const [index, batch] of batchesOf(songs).entries()) {
    const view = VIEWS[index % VIEWS.length]!;
    const app = new AppDriver(build.url);
    try {
      // A tall window takes fewer steps to scroll through.
      await app.launch({ screen: { width: view.width, height: 3000 } });
      await app.addFiles(batch.map(song => song.file));
      // Rows shift for as long as files are still coming in.
      for (const song of batch) await app.songRow(song.facts.title).waitFor();
      await app.openTab('Settings');
      await app.button(view.notation).click();
      await app.slide('Lyric size', view.lyric);
      await app.slide('Chord size', view.chord);
      for (const [presses, song] of batch.entries()) {
        await app.openSong(song.facts.title);
        const step = app.button(index % 3 ? 'Key up' : 'Key down');
        if (presses > 0) await step.click({ clickCount: presses });
        const measure = await measureSheet(app.page, song.lines);
        const off = measure.misalignments.filter(px => px > MOST_MISALIGNMENT);
        const faults = [
          ...measure.faults,
          ...off.map(px => `a chord is ${px} px off`),
          ...app.faults.splice(0),
        ];
        misalignments.push(...measure.misalignments);
        if (faults.length > 0) faulty++;
        console.log([`${song.path}: ${faults.length} faults`, ...faults].join('\n  '));
      }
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
