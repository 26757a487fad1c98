import { readMidi } from '../../engine/midi/readMidi';
import type { MidiSong } from '../../engine/midi/types';
import { asWritten, type Performance } from '../../engine/playback/performance';
import { PortSink } from '../../engine/playback/portSink';
import { Sequencer, type Halt } from '../../engine/playback/sequencer';
import type { MidiSink } from '../../engine/playback/sink';
import type { Bank } from '../../engine/synth/bank/types';
import { TICK_MS } from '../../engine/synth/context';
import { Synth } from '../../engine/synth/synth';
import { RecordingPort } from './recordingPort';
import { StrictAudio } from './strictAudio';

/** A sequencer with the controls that a test needs. The melody is on channel 4. */
export function controlsFor(midi: MidiSong, sink: MidiSink) {
  const halts: Halt[] = [];
  const sequencer = new Sequencer(midi, sink, why => halts.push(why));
  let performance = asWritten(midi.tempo.firstBpm);
  const change = (part: Partial<Performance>) => {
    performance = { ...performance, ...part };
    sequencer.apply(performance, 4);
  };
  return { midi, sequencer, halts, change };
}

/** A song on a recording MIDI port. `run` lets time pass. */
export function onPort(file: Uint8Array, port = new RecordingPort(), sink = new PortSink(port)) {
  const controls = controlsFor(readMidi(file), sink);
  const run = (seconds: number) => {
    for (let tick = 0; tick < Math.round((seconds * 1000) / TICK_MS); tick++) {
      port.time += TICK_MS / 1000;
      controls.sequencer.pump();
    }
  };
  return { ...controls, port, sink, run };
}

/** A song on the synthesizer, held to the rules of the phones' engine. */
export async function onStrictSynth(file: Uint8Array, bank: Bank) {
  const audio = new StrictAudio();
  const synth = new Synth(audio.context, bank);
  const controls = controlsFor(readMidi(file), synth);
  await synth.prepare(controls.midi, 0);
  await audio.start();
  audio.onTick(() => controls.sequencer.pump());
  return { ...controls, audio, synth, run: (seconds: number) => audio.advance(seconds) };
}
