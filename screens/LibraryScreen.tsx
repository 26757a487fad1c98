import { useState } from 'react';
import { Page } from '../controls/Page';
import type { Song } from '../state/library';
import { SearchPanel } from './library/SearchPanel';
import { SongEdits } from './library/SongEdits';
import { Songs } from './library/Songs';

export function LibraryScreen() {
  const [edited, setEdited] = useState<Song | null>(null);
  return (
    <Page panel={<SearchPanel />}>
      <Songs onEdit={setEdited} />
      {edited && <SongEdits song={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}
