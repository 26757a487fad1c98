/// <reference lib="dom" />
import { entries, get, set } from 'idb-keyval';
import uuid from 'react-native-uuid';
import { SourceUnreachable, type FileSource, type PickedFolder } from './fileSource';
import { handleSource } from './handleSource.web';

/** Chromium's own additions to the File System API. */
interface FolderHandle extends FileSystemDirectoryHandle {
  queryPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
declare const showDirectoryPicker: () => Promise<FolderHandle>;

/** A bookmark here is the key of the folder's handle in IndexedDB. */
async function bookmarkOf(handle: FolderHandle) {
  for (const [key, known] of await entries<string, FolderHandle>()) {
    if (await handle.isSameEntry(known)) return key;
  }
  return uuid.v4();
}

export async function pickFolder(): Promise<PickedFolder | null> {
  const handle = await showDirectoryPicker().catch(error => {
    if (error.name !== 'AbortError') throw error;
  });
  if (!handle) return null;
  const bookmark = await bookmarkOf(handle);
  await set(bookmark, handle);
  return { kind: 'cloud', name: handle.name, uri: bookmark, bookmark };
}

export function openFolder(bookmark: string): FileSource {
  let top: FolderHandle | undefined;
  let mayAsk = false;
  return handleSource(async () => {
    if (top) return top;
    const handle = await get<FolderHandle>(bookmark);
    // After a restart the browser must ask again. The first call is the app's own check, which
    // puts up no question; any later one comes from a tap.
    const asking = mayAsk ? handle?.requestPermission() : handle?.queryPermission();
    mayAsk = true;
    const permission = await asking?.catch(() => 'prompt');
    if (!handle || permission !== 'granted') {
      throw new SourceUnreachable('The browser needs your permission again. Tap Rescan.', true);
    }
    return (top = handle);
  });
}
