/// <reference lib="dom" />
import { REST_AFTER_MS, TICK_MS, type AudioOutput } from '../engine/synth/context';
import { smoothClock } from '../engine/synth/smoothClock';
import { synthContext } from '../engine/synth/webAudio';

/** A hidden tab's timers may fire only once a second, but a worker's keep time. */
function startTicker(): Worker {
  const script = new Blob([`setInterval(() => postMessage(0), ${TICK_MS})`]);
  return new Worker(URL.createObjectURL(script));
}

/** The browser's own Web Audio, which is all that the audio library's web build wraps. */
export function openAudio(): AudioOutput {
  const audio = new AudioContext();
  const ticker = startTicker();
  const playhead = smoothClock(
    () => audio.currentTime - (audio.outputLatency || 0),
    () => performance.now() / 1000,
  );
  let restTimer: number | undefined;
  let isWanted = false;
  return {
    context: synthContext(audio, window, playhead),
    async start() {
      window.clearTimeout(restTimer);
      await audio.resume();
      isWanted = true;
    },
    rest() {
      isWanted = false;
      window.clearTimeout(restTimer);
      restTimer = window.setTimeout(() => audio.suspend(), REST_AFTER_MS);
    },
    onTick(listener) {
      ticker.addEventListener('message', listener);
      return () => ticker.removeEventListener('message', listener);
    },
    onInterruption(listener) {
      const check = () => isWanted && audio.state !== 'running' && listener();
      audio.addEventListener('statechange', check);
      return () => audio.removeEventListener('statechange', check);
    },
  };
}
