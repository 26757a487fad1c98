import { useMemo } from 'react';
import type { BarMap } from '../../engine/midi/types';
import { parseKey } from '../../engine/music/keys';
import { layOut } from '../../engine/sheet/display/layout';
import type { Metrics } from '../../engine/sheet/display/metrics';
import { phrasesOf } from '../../engine/sheet/display/phrases';
import type { Line } from '../../engine/sheet/types';
import { useSettings } from '../../state/settings';

export interface SheetSong {
  lines: Line[];
  bars: BarMap;
  originalKey: string;
}

export function useSheetLayout(song: SheetSong, width: number, metrics: Metrics) {
  const { lines, bars, originalKey } = song;
  const { notation } = useSettings();
  const phrases = useMemo(() => phrasesOf(lines, bars), [lines, bars]);
  return useMemo(
    () => layOut(phrases, { key: parseKey(originalKey), notation }, width, metrics),
    [phrases, originalKey, notation, width, metrics],
  );
}
