import { createContext, useContext } from 'react';

export interface Palette {
  page: string;
  surface: string;
  ink: string;
  muted: string;
  accent: string;
  active: string;
  danger: string;
  /** Also the default colour of chords. */
  warning: string;
  sung: string;
  currentLine: string;
}

export const PALETTES: Record<'dark' | 'light', Palette> = {
  dark: {
    page: '#000000',
    surface: '#222222',
    ink: '#ffffff',
    muted: '#a0a0a0',
    accent: '#5f9ea0',
    active: '#4caf50',
    danger: '#e0605c',
    warning: '#daa520',
    sung: '#7fd1d3',
    currentLine: '#16302f',
  },
  light: {
    page: '#ffffff',
    surface: '#dddddd',
    ink: '#000000',
    muted: '#555555',
    accent: '#2b6567',
    active: '#1b6b20',
    danger: '#800000',
    warning: '#7a5700',
    sung: '#2b6567',
    currentLine: '#dcefef',
  },
};

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => useContext(PaletteContext);
