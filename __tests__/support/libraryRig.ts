import { device, wipeDevice } from './libraryDevice';
import { openRepository } from '../../storage/repository';
import { openLibrary } from '../../tasks/library/library';
import { Notices } from '../../tasks/notices';
import { MemoryFolder } from './memoryFolder';
import { midiFile } from './midiBuilder';

export { device };

/** A karaoke file. `take` changes its bytes and nothing else. */
export function song(title: string, { artist = '', bpm = 100, take = 0, words = 'Hel|lo ' } = {}) {
  const header = ['@KMIDI KARAOKE FILE', `@T${title}`, ...(artist ? [`@T${artist}`] : [])];
  const file = midiFile()
    .tempo(0, bpm)
    .note(0, 60, { length: 9600 + take })
    .track();
  header.forEach(text => file.text(0, text));
  return file.texts(480, `\\${words}|there |my |friend `.split('|')).bytes();
}

/** Lets everything that waits only on promises and short timers finish. */
export async function until(isDone: () => unknown) {
  while (!(await isDone())) await new Promise(resolve => setImmediate(resolve));
}

/** The library as the app runs it, on a device that the test controls. */
export class LibraryRig {
  library;
  repository;
  readonly told: string[] = [];
  readonly forgottenPasswords: string[] = [];

  async start() {
    const show = (_tone, text) => this.told.push(text);
    const notices = Object.assign(new Notices(), { show });
    const shares = {
      open: source => device.folders[source.name],
      forgetPassword: async source => this.forgottenPasswords.push(source.name),
    };
    this.repository = await openRepository();
    this.library = await openLibrary({ repository: this.repository, notices, shares });
    const atStart = this.library.revision.get();
    await until(() => this.library.revision.get() > atStart);
    await this.idle();
  }

  /** Kills the app and starts it again. */
  async restart() {
    this.library.close();
    device.disk.kill();
    await this.start();
  }

  idle = () => until(() => this.library.sources.busy.get().length === 0);

  /** Picks a folder, and does not wait for its scan. */
  async pickFolder(name: string, folder: MemoryFolder) {
    device.folders[name] = folder;
    device.pickedFolder = name;
    await this.library.sources.pickFolder();
  }

  async addFolder(name: string, files: Record<string, Uint8Array>) {
    const folder = new MemoryFolder(files);
    await this.pickFolder(name, folder);
    await this.idle();
    return folder;
  }

  async pickFiles(files: Record<string, Uint8Array>) {
    device.pickedFiles = files;
    await this.library.sources.pickFiles();
  }

  async source(name: string) {
    return (await this.library.sources.summaries()).find(source => source.name === name);
  }

  async rescan(name: string) {
    await this.library.sources.rescan((await this.source(name)).id);
  }

  /** The user's own songs, as the Library lists them. */
  async songs(query = {}) {
    await this.library.list.ask({ text: '', by: 'title', descending: false, ...query });
    const { rows } = this.library.list.listing.get();
    const songs = await this.repository.listing.songsAt(rows);
    return rows.map(row => songs.get(row)).filter(({ isSample }) => !isSample);
  }

  titles = async (query = {}) => (await this.songs(query)).map(({ title }) => title);

  named = async (title: string) => (await this.songs()).find(found => found.title === title);

  /** A new set list of these songs. Resolves to its id. */
  async setListOf(...titles: string[]) {
    const id = await this.library.setLists.create('Gig');
    for (const title of titles)
      await this.library.setLists.addEntry(id, (await this.named(title)).id);
    return id;
  }
}

/** A fresh install for each test of the file. */
export function freshLibrary() {
  const rig = new LibraryRig();
  beforeEach(async () => {
    wipeDevice();
    rig.told.length = 0;
    await rig.start();
  });
  afterEach(() => rig.library.close());
  return rig;
}
