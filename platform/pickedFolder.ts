import { pickDirectory } from '@react-native-documents/picker';
import { FolderAccess } from '../modules/folder-access';
import { FileMissing, type FileSource, type PickedFolder } from './fileSource';
import { unlessCancelled } from './pickerCancel';

// Where iOS mounts a drive, and how Android names a removable volume.
const ON_A_DRIVE = /\/LiveFiles\/|\/tree\/[0-9A-F]{4}-?[0-9A-F]{4,}%3A/;

/** Null if the user cancels. */
export async function pickFolder(): Promise<PickedFolder | null> {
  const picked = await unlessCancelled(pickDirectory({ requestLongTermAccess: true }));
  if (!picked) return null;
  if (picked.bookmarkStatus === 'error') throw new Error(picked.bookmarkError);
  const { uri, bookmark } = picked;
  const name = decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop() ?? 'Folder';
  return { kind: ON_A_DRIVE.test(uri) ? 'usb' : 'cloud', name, uri, bookmark };
}

export function openFolder(bookmark: string, onRenewed: (bookmark: string) => void): FileSource {
  let top: string | undefined;

  async function call<Result>(work: (folder: string) => Promise<Result>) {
    try {
      if (top === undefined) {
        const { uri, refreshedBookmark } = await FolderAccess.open(bookmark);
        if (refreshedBookmark) onRenewed(refreshedBookmark);
        top = uri;
      }
      return await work(top);
    } catch (error) {
      // A drive that is plugged in again can be mounted elsewhere.
      top = undefined;
      const missing = error instanceof Error && 'code' in error && error.code === 'ERR_NOT_FOUND';
      throw missing ? new FileMissing() : error;
    }
  }

  return {
    list: path => call(folder => FolderAccess.list(folder, path)),
    stat: path => call(folder => FolderAccess.stat(folder, path)),
    read: path => call(folder => FolderAccess.read(folder, path)),
  };
}
