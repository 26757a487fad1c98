import { AudienceDisplay, type AudienceFrame } from '../modules/audience-display';

export type { AudienceFrame };

/** The screen that faces the audience. */
export interface Display {
  /** Tells the user how to get a display. */
  hint: string;
  /** For a system where the app can open a display by itself. Call it from a tap; false if refused. */
  open?(): boolean;
  /** Tells whether there is a display, at first and whenever that changes. */
  watch(listener: (connected: boolean) => void): void;
  /** Draws the frame until the next one or `hide`, also on a display that is connected later. */
  show(frame: AudienceFrame): Promise<void>;
  hide(): Promise<void>;
}

export const display: Display = {
  hint: 'Connect a TV or monitor by cable or screen mirroring, then turn the second screen on.',
  watch(listener) {
    AudienceDisplay.addListener('onDisplayChanged', ({ connected }) => listener(connected));
    void AudienceDisplay.isConnected().then(listener);
  },
  show: frame => AudienceDisplay.show(frame),
  hide: () => AudienceDisplay.hide(),
};
