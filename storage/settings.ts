import type { Notation } from '../engine/music/types';
import { preference } from './preference';

export interface SheetColors {
  sung: string;
  unsung: string;
  chord: string;
  highlight: string;
}

export type PedalAction = 'play_stop' | 'next' | 'prev';

export interface PedalBinding {
  controlType: 'note' | 'cc' | 'pc';
  number: number;
  action: PedalAction;
}

export interface Settings {
  notation: Notation;
  lyricSize: number;
  chordSize: number;
  /** Only those that the user picked; the rest follow the theme. */
  colors: Partial<SheetColors>;
  theme: 'light' | 'dark';
  sheetDelayMs: number;
  /** The imported bank, relative to the app's bank folder; null for the built-in one. */
  soundfontPath: string | null;
  /** What that file was called when it was picked. */
  soundfontName: string | null;
  /** Null for the internal synthesizer. */
  outputPortId: string | null;
  pedalMap: PedalBinding[];
}

export const SETTING_RANGES = {
  lyricSize: { min: 16, max: 96 },
  chordSize: { min: 12, max: 72 },
  sheetDelayMs: { min: 0, max: 500 },
};

export function defaultSettings(onTablet: boolean): Settings {
  return {
    notation: 'intl',
    lyricSize: onTablet ? 42 : 26,
    chordSize: onTablet ? 34 : 22,
    colors: {},
    theme: 'dark',
    sheetDelayMs: 0,
    soundfontPath: null,
    soundfontName: null,
    outputPortId: null,
    pedalMap: [],
  };
}

export const storedSettings = preference<Settings>('settings', 1);
