import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import type { Listing } from '../../state/library';
import { useRootNavigation } from '../routes';

/** What stands beneath the songs. The samples are always listed, so the list is never bare. */
export function ListEnd({ listing: { query, rows, songs, match } }: { listing: Listing }) {
  const navigation = useRootNavigation();
  const typed = `“${query.text.trim()}”`;
  if (match === 'searching') return <EmptyState text="Searching…" />;
  if (match === 'near' && rows.length > 0) {
    return <EmptyState text={`These are the closest to ${typed}.`} />;
  }
  if (query.text.trim() !== '') {
    return rows.length > 0 ? null : <EmptyState text={`No title or artist matches ${typed}.`} />;
  }
  if ([...songs.values()].some(song => !song.isSample)) return null;
  return (
    <EmptyState text="No songs yet. Add a folder or files.">
      <Button icon="plus" text="Add" onPress={() => navigation.navigate('Sources')} />
    </EmptyState>
  );
}
