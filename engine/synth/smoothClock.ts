/** Further apart than this, the audio clock has stopped or jumped. */
const MAX_DRIFT = 0.1;
const SETTLING_SECONDS = 0.5;

/** A clock that follows one that moves in blocks, at the even pace of a steady one. In seconds. */
export function smoothClock(blocky: () => number, steady: () => number): () => number {
  let offset = -Infinity;
  let lastRead = -Infinity;
  let latest = -Infinity;
  return () => {
    const wall = steady();
    const audio = blocky();
    const drift = audio - wall - offset;
    const pull = Math.min(1, (wall - lastRead) / SETTLING_SECONDS);
    offset = Math.abs(drift) > MAX_DRIFT ? audio - wall : offset + drift * pull;
    lastRead = wall;
    latest = Math.max(latest, wall + offset);
    return latest;
  };
}
