import { gmKaraoke } from './gmKaraoke';
import { markerWords } from './markerWords';
import { mlive } from './mlive';
import { plainChords } from './plainChords';
import { softKaraoke } from './softKaraoke';
import { solton } from './solton';
import type { Dialect } from './types';
import { xf } from './xf';
import { yamahaKeyboard } from './yamahaKeyboard';

/** Files mix dialects. Of two equally full sources, the one from the earlier dialect is taken. */
export const DIALECTS: Dialect[] = [
  xf,
  yamahaKeyboard,
  mlive,
  solton,
  softKaraoke,
  gmKaraoke,
  markerWords,
  plainChords,
];
