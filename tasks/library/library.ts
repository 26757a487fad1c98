import type { Repository } from '../../storage/repository';
import type { Notices } from '../notices';
import type { Shares } from '../shares';
import { songLoader } from './loadSong';
import { Pacer } from './pacer';
import { Reach } from './reach';
import { followWrites } from './revision';
import { installSamples } from './samples';
import { Scanner } from './scanner';
import { SongList } from './songList';
import { sourceActions } from './sources';
import { watchSources } from './watchSources';

export type { LoadedSong } from './loadSong';

interface Parts {
  repository: Repository;
  notices: Notices;
  shares: Shares;
}

/** The user's songs, sources and set lists, and the work that keeps them up to date. */
export async function openLibrary({ repository, notices, shares }: Parts) {
  const pacer = new Pacer();
  const workshop = { repository, pacer, reach: new Reach(repository.sources, shares, notices) };
  const scanner = new Scanner(workshop, notices);
  const list = new SongList(repository.listing);
  const revision = followWrites(repository, scanner.busy);
  revision.subscribe(() => list.refresh());

  await list.refresh();
  const samples = notices.attempt('The sample songs could not be added', () =>
    installSamples(repository),
  );
  // Only the very first start has nothing to show without them.
  if (list.listing.get()?.rows.length === 0) await samples.then(() => list.refresh());

  return {
    /** Changes after any write to songs, sources or set lists. */
    revision,
    list,
    songs: repository.songs,
    setLists: repository.setLists,
    sources: sourceActions(workshop, scanner, shares),
    loadSong: songLoader(workshop, scanner, notices),
    /** While a song plays, scans leave it more room. */
    setPlaying: (playing: boolean, toPort = false) =>
      pacer.output.set(playing ? (toPort ? 'port' : 'synth') : null),
    close: watchSources(workshop, scanner, notices),
  };
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;
