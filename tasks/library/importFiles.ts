import { appFolder } from '../../platform/appFolder';
import type { PickedFile } from '../../platform/fileSource';
import type { Finding, Refusal } from '../../storage/files';
import { APP_FOLDER_ID } from '../../storage/schema';
import { causeOf } from '../notices';
import { Batch, examine, refusalOfSize, takeIn } from './intake';
import type { ScanProgress } from './progress';
import type { Workshop } from './scan';
import { hasMidiExtension, isMacTwin, stampOf } from './walk';

export interface ImportReport {
  added: number;
  alreadyThere: number;
  refused: Refusal[];
}

// A file system may ignore case, and how an accent is encoded.
const comparable = (name: string) => name.normalize().toLowerCase();

/** A name that overwrites nothing and that a rescan will take for a song's. */
function freeName(wanted: string, taken: Set<string>) {
  const plain = wanted.replace(/[/\\]/g, '-');
  const name = hasMidiExtension(plain) ? plain : `${plain}.mid`;
  let free = name;
  for (let n = 2; taken.has(comparable(free)); n++) free = name.replace(/\.\w+$/, ` (${n})$&`);
  taken.add(comparable(free));
  return free;
}

/** Copies the picked files that are songs into the app's folder, and lists them. */
export async function importFiles(
  { repository, pacer }: Workshop,
  picked: PickedFile[],
  tally: ScanProgress,
): Promise<ImportReport> {
  const report: ImportReport = { added: 0, alreadyThere: 0, refused: [] };
  const batch = new Batch(findings => repository.files.record(APP_FOLDER_ID, findings, true));
  const present = new Map((await appFolder.list('')).map(file => [file.name, stampOf(file)]));
  const taken = new Set([...present.keys()].map(comparable));
  const seen = new Set<string>();

  function refuse({ name }: PickedFile, refusal: string) {
    report.refused.push({ path: name, refusal });
    return null;
  }

  async function copy(file: PickedFile): Promise<Finding | null> {
    const tooLarge = refusalOfSize(file.size);
    if (tooLarge) return refuse(file, tooLarge.refusal);
    const bytes = await file.read();
    const song = await examine(pacer, file.name, bytes);
    if ('refusal' in song) return refuse(file, song.refusal);
    if (seen.has(song.hash)) {
      report.alreadyThere++;
      return null;
    }
    const listed = await repository.songs.isListed(song.hash);
    const kept = (await repository.files.copiesOf(song.hash)).find(
      ({ sourceId, path, stamp }) => sourceId === APP_FOLDER_ID && present.get(path) === stamp,
    );
    const path = kept?.path ?? freeName(file.name, taken);
    if (!kept) await appFolder.write(path, bytes);
    const stamp = stampOf(await appFolder.stat(path));
    seen.add(song.hash);
    report[listed ? 'alreadyThere' : 'added']++;
    return { path, stamp, ...song };
  }

  const files = picked.filter(({ name }) => !isMacTwin(name));
  tally.found = files.length;
  await takeIn({ pacer, batch, tally }, files, 1, file =>
    copy(file).catch(error => refuse(file, `It could not be copied: ${causeOf(error)}`)),
  );
  return report;
}

const songs = (count: number) => `${count} ${count === 1 ? 'song' : 'songs'}`;

export function describeImport({ added, alreadyThere, refused }: ImportReport): string {
  const [first] = refused;
  const more = refused.length - 1;
  return [
    added > 0 && `Added ${songs(added)}.`,
    alreadyThere > 0 && `The library already had ${songs(alreadyThere)}.`,
    first && `${first.path} was not added. ${first.refusal}`,
    more > 0 && `Sources lists ${more} more that ${more === 1 ? 'was' : 'were'} not.`,
  ]
    .filter(Boolean)
    .join(' ');
}
