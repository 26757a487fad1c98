import {
  AudioBufferSourceNode,
  AudioContext,
  AudioManager,
  BiquadFilterNode,
  ConstantSourceNode,
  ConvolverNode,
  DelayNode,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
  WaveShaperNode,
} from 'react-native-audio-api';
import { REST_AFTER_MS, TICK_MS, type AudioOutput } from '../engine/synth/context';
import { smoothClock } from '../engine/synth/smoothClock';
import { synthContext } from '../engine/synth/webAudio';
import { AudioRoute } from '../modules/audio-route';

const NODE_CLASSES = {
  AudioBufferSourceNode,
  BiquadFilterNode,
  ConstantSourceNode,
  ConvolverNode,
  DelayNode,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
  WaveShaperNode,
};

/** Android stops timers behind a locked screen, so a silent loop ticks from the audio thread too. */
function startAudioTicker(audio: AudioContext, tick: () => void): AudioBufferSourceNode {
  const loop = new AudioBufferSourceNode(audio);
  loop.buffer = audio.createBuffer(1, audio.sampleRate, audio.sampleRate);
  loop.loop = true;
  loop.onPositionChangedInterval = TICK_MS;
  loop.onPositionChanged = tick;
  loop.connect(audio.destination);
  loop.start();
  return loop;
}

export function openAudio(): AudioOutput {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  const audio = new AudioContext();
  const tickListeners = new Set<() => void>();
  let restAt = Infinity;
  let resting = Promise.resolve();
  const tick = () => {
    tickListeners.forEach(listener => listener());
    if (Date.now() < restAt) return;
    restAt = Infinity;
    // The reverb would otherwise run on, and keep the app awake in the background.
    // Should this fail, it only costs battery.
    resting = audio.suspend().catch(() => {});
  };
  // Held, because the library drops the callback of a node that has been collected.
  let ticker: AudioBufferSourceNode | undefined;
  const playhead = smoothClock(
    () => audio.currentTime,
    () => performance.now() / 1000,
  );

  return {
    context: synthContext(audio, NODE_CLASSES, playhead),
    async start() {
      restAt = Infinity;
      await resting;
      await AudioManager.setAudioSessionActivity(true);
      // On Android this asks for audio focus, which each interruption takes away.
      AudioManager.observeAudioInterruptions(true);
      await audio.resume();
      ticker ??= startAudioTicker(audio, tick);
    },
    rest() {
      if (ticker) restAt = Date.now() + REST_AFTER_MS;
    },
    onTick(listener) {
      const timer = setInterval(listener, TICK_MS);
      tickListeners.add(listener);
      return () => {
        clearInterval(timer);
        tickListeners.delete(listener);
      };
    },
    onInterruption(listener) {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) => {
          if (type === 'began') listener();
        }),
        // Only iOS reports a change of route.
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') listener();
        }),
        AudioRoute?.addListener('onBecomingNoisy', listener),
      ];
      return () => subscriptions.forEach(subscription => subscription?.remove());
    },
  };
}
