import * as webAudio from 'node-web-audio-api';
import { readMidi } from '../../engine/midi/readMidi';
import type { Performance } from '../../engine/playback/performance';
import { openBank } from '../../engine/synth/bank/openBank';
import type { Bank } from '../../engine/synth/bank/types';
import { TICK_MS } from '../../engine/synth/context';
import { Synth } from '../../engine/synth/synth';
import { synthContext } from '../../engine/synth/webAudio';
import type { Wave } from './audioAnalysis';
import { controlsFor } from './playbackRig';
import { rangesOf, soundFont } from './soundFontBuilder';

const SAMPLE_RATE = 44100;
/** How long after Play the synthesizer starts. */
export const LEAD_IN = 0.12;

type Controls = ReturnType<typeof controlsFor> & { synth: Synth };

export interface Rendering {
  seconds: number;
  /** The builder's sine bank, unless given. */
  bank?: Bank;
  performance?: Partial<Performance>;
  /** What the user does, by the second of the rendering. */
  actions?: Record<number, (controls: Controls) => unknown>;
}

/** Plays a file through the real sequencer and synthesizer, offline. Time 0 is the song's start. */
export async function renderSong(
  file: Uint8Array,
  { seconds, bank, performance, actions = {} }: Rendering,
) {
  const length = Math.ceil((seconds + LEAD_IN) * SAMPLE_RATE);
  const audio = new webAudio.OfflineAudioContext(2, length, SAMPLE_RATE);
  const midi = readMidi(file);
  const synth = new Synth(
    synthContext(audio, webAudio),
    bank ?? (await openBank(rangesOf(soundFont()))),
  );
  const controls = { ...controlsFor(midi, synth), synth };
  const { sequencer, change } = controls;
  await synth.prepare(midi, performance?.keyOffset ?? 0);
  change(performance ?? {});
  sequencer.play();

  const due = Object.entries(actions).sort(([a], [b]) => Number(a) - Number(b));
  const ticks: Promise<void>[] = [];
  // Offset so that a tick falls on each round tenth of a second of the song.
  for (let at = LEAD_IN % (TICK_MS / 1000); at < seconds + LEAD_IN - 0.01; at += TICK_MS / 1000) {
    const tick = async () => {
      try {
        while (due[0] && Number(due[0][0]) < at - LEAD_IN + 0.001) {
          await due.shift()![1](controls);
        }
        sequencer.pump();
      } finally {
        await audio.resume();
      }
    };
    ticks.push(audio.suspend(at).then(tick));
  }
  // The library registers each suspension on another thread, and offers no way to await that.
  await new Promise(resolve => setTimeout(resolve, 50 + ticks.length / 10));
  const [rendered] = await Promise.all([audio.startRendering(), ...ticks]);

  const side = (channel: number) =>
    rendered.getChannelData(channel).slice(Math.round(LEAD_IN * SAMPLE_RATE));
  const wave = (samples: Float32Array): Wave => ({ samples, sampleRate: SAMPLE_RATE });
  const [left, right] = [side(0), side(1)];
  return {
    left: wave(left),
    right: wave(right),
    mono: wave(left.map((x, i) => (x + right[i]!) / 2)),
  };
}
