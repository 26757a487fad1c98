export type Notation = 'intl' | 'italian';

/** Roots and basses are pitch classes, 0 (C) to 11. */
export interface Chord {
  root: number;
  quality: string;
  bass: number | null;
}

export interface Key {
  tonic: number;
  minor: boolean;
}
