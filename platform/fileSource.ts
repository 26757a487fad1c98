export interface FileStat {
  isDirectory: boolean;
  size: number;
  modifiedMs: number;
}

export interface FolderEntry extends FileStat {
  name: string;
}

/**
 * Anywhere that songs live. Paths are relative, with `/` between names; the top is the empty path.
 * A call rejects with `SourceUnreachable`, `FileMissing`, or any other error if only that one
 * file or folder cannot be read.
 */
export interface FileSource {
  list(path: string): Promise<FolderEntry[]>;
  stat(path: string): Promise<FileStat>;
  read(path: string): Promise<Uint8Array>;
}

export interface WritableSource extends FileSource {
  /** Adds a file at the top, whole or not at all. */
  write(name: string, bytes: Uint8Array): Promise<void>;
}

/** The whole source is out of reach. The message tells the user why. */
export class SourceUnreachable extends Error {
  /** `needsUser` stops automatic retries, which could lock an account whose password is wrong. */
  constructor(
    message: string,
    readonly needsUser = false,
  ) {
    super(message);
  }
}

export class FileMissing extends Error {
  constructor() {
    super('File not found');
  }
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface PickedFolder {
  kind: 'cloud' | 'usb';
  name: string;
  /** The same each time that one folder is picked. */
  uri: string;
  bookmark: string;
}

export const fileNameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
