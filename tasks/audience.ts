import type { Line, SheetClock } from '../engine/sheet/types';
import type { AudienceFrame, Display } from '../platform/display';
import { BLANK_FRAME, frameFinder } from './audienceFrame';
import type { Notices } from './notices';
import { Observable, type Observed } from './observable';

export interface Showing {
  lines: Line[];
  clock: SheetClock;
}

export interface Audience {
  available: Observed<boolean>;
  /** Stays on through a pulled cable, so that the display never comes back showing the chords. */
  enabled: Observed<boolean>;
  toggle(): void;
  /** How to get a display. */
  hint: string;
  /** Opens a display and turns it on, where the app can do that by itself. */
  openDisplay?(): void;
}

const REDRAW_MS = 25;

const isSameText = (one: AudienceFrame, other: AudienceFrame) =>
  one.sung === other.sung && one.unsung === other.unsung && one.next === other.next;

export function openAudience(
  display: Display,
  showing: Observed<Showing | null>,
  notices: Notices,
): Audience {
  const available = new Observable(false);
  const enabled = new Observable(false);
  let frameAt = frameFinder([]);
  let drawn: AudienceFrame | null = null;
  let redraw: ReturnType<typeof setTimeout> | undefined;
  let leaveClock: (() => void) | undefined;

  const tell = (call: () => Promise<void>) => notices.attempt('The second screen failed', call);

  function draw() {
    clearTimeout(redraw);
    if (!enabled.get()) return;
    const song = showing.get();
    const frame = song ? frameAt(song.clock.tick()) : BLANK_FRAME;
    if (!drawn || !isSameText(frame, drawn)) void tell(() => display.show(frame));
    drawn = frame;
    if (song?.clock.isRunning()) redraw = setTimeout(draw, REDRAW_MS);
  }

  function followSong() {
    leaveClock?.();
    frameAt = frameFinder(showing.get()?.lines ?? []);
    leaveClock = showing.get()?.clock.subscribe(draw);
    draw();
  }

  showing.subscribe(followSong);
  followSong();
  enabled.subscribe(() => {
    drawn = null;
    if (!enabled.get()) void tell(display.hide);
    draw();
  });
  display.watch(connected => {
    if (!connected && available.get() && enabled.get()) {
      notices.show('warning', 'The second screen was disconnected.');
    }
    available.set(connected);
  });

  const { open, hint } = display;
  return {
    available,
    enabled,
    toggle: () => enabled.set(!enabled.get()),
    hint,
    openDisplay:
      open &&
      (() => {
        if (open()) enabled.set(true);
        else notices.show('danger', 'The window was blocked. Allow pop-ups for this site.');
      }),
  };
}
