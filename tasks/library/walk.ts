import type { FileSource, FileStat } from '../../platform/fileSource';
import type { Refusal } from '../../storage/files';

const MAX_DEPTH = 32;
const SYSTEM_FOLDER = /^(\.[^.]|\$RECYCLE\.BIN$|System Volume Information$|__MACOSX$)/i;

export interface FoundFile {
  path: string;
  size: number;
  stamp: string;
}

export const hasMidiExtension = (name: string) => /\.(midi?|kar)$/i.test(name);

/** macOS leaves a `._` twin beside each file that it copies to a drive. */
export const isMacTwin = (name: string) => name.startsWith('._');

export const stampOf = ({ size, modifiedMs }: FileStat) => `${size} ${Math.floor(modifiedMs)}`;

interface Walker {
  onFile(file: FoundFile): void;
  /** Resolves to the words for a folder that would not list, or throws to end the walk. */
  explain(error: unknown): Promise<string>;
}

/** Finds a source's MIDI files. Resolves to the folders not entered, whose paths end in `/`. */
export async function walk(source: FileSource, walker: Walker): Promise<Refusal[]> {
  const closed: Refusal[] = [];

  async function enter(prefix: string, depth: number) {
    if (depth > MAX_DEPTH) {
      closed.push({ path: prefix, refusal: `Folders over ${MAX_DEPTH} deep are not scanned.` });
      return;
    }
    const entries = await source.list(prefix.slice(0, -1)).catch(async error => {
      closed.push({ path: prefix, refusal: await walker.explain(error) });
      return [];
    });
    for (const entry of entries) {
      const path = prefix + entry.name;
      if (entry.isDirectory) {
        if (!SYSTEM_FOLDER.test(entry.name)) await enter(`${path}/`, depth + 1);
      } else if (hasMidiExtension(entry.name) && !isMacTwin(entry.name)) {
        walker.onFile({ path, size: entry.size, stamp: stampOf(entry) });
      }
    }
  }

  await enter('', 0);
  return closed;
}
