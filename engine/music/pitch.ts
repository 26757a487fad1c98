/** The pitch classes of the letters C, D, E, F, G, A and B. */
export const LETTER_PITCHES = [0, 2, 4, 5, 7, 9, 11];
export const LETTER_NAMES = {
  intl: ['C', 'D', 'E', 'F', 'G', 'A', 'B'],
  italian: ['DO', 'RE', 'MI', 'FA', 'SOL', 'LA', 'SI'],
};

export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}
