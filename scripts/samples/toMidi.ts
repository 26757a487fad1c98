import { writeMidi, type MidiEvent } from 'midi-file';
import { lastChord } from './band';
import { layOut } from './layOut';
import { BEAT, type Instrument, type Placed, type Score, type Sound } from './score';

const GM_ON = [0x7e, 0x7f, 0x09, 0x01, 0xf7];
/** The last bars' share of the tempo. */
const SLOWING = [0.94, 0.85, 0.6];
const deltaTime = 0;

function track(name: string, events: Placed[]): MidiEvent[] {
  const inOrder = [...events].sort(([first], [second]) => first - second);
  return [
    { deltaTime, type: 'trackName', text: name },
    ...inOrder.map(([tick, event], index) => ({
      ...event,
      deltaTime: tick - (inOrder[index - 1]?.[0] ?? 0),
    })),
    { deltaTime, type: 'endOfTrack' },
  ];
}

function instrumentTrack(instrument: Instrument, sounds: Sound[]) {
  const channel = instrument.channel - 1;
  const controller = (controllerType: number, value: number): Placed => [
    0,
    { deltaTime, type: 'controller', channel, controllerType, value },
  ];
  return track(instrument.name, [
    [0, { deltaTime, type: 'programChange', channel, programNumber: instrument.program }],
    controller(7, instrument.volume),
    controller(10, instrument.pan),
    controller(91, instrument.reverb),
    ...sounds
      .filter(sound => sound.channel === instrument.channel)
      .flatMap(({ tick, length, pitch: noteNumber, velocity }): Placed[] => [
        [tick, { deltaTime, type: 'noteOn', channel, noteNumber, velocity }],
        [tick + length, { deltaTime, type: 'noteOff', channel, noteNumber, velocity: 0 }],
      ]),
  ]);
}

export function toMidi(score: Score): Uint8Array {
  const { bars, spans, tune, syllables } = layOut(score);
  const sounds = [
    ...tune,
    ...score.accompany(spans.slice(0, -1), bars.slice(0, -1)),
    ...lastChord(spans.at(-1)!),
  ];
  const tempo = (tick: number, share: number): Placed => [
    tick,
    { deltaTime, type: 'setTempo', microsecondsPerBeat: Math.round(6e7 / (score.bpm * share)) },
  ];
  const metre = { numerator: score.beatsPerBar, denominator: 4, metronome: 24, thirtyseconds: 8 };
  const conductor = track(score.title, [
    [0, { deltaTime, type: 'sysEx', data: GM_ON }],
    [0, { deltaTime, type: 'timeSignature', ...metre }],
    [0, { deltaTime, type: 'keySignature', ...score.keySignature }],
    tempo(0, 1),
    ...bars.slice(-SLOWING.length).map((bar, index) => tempo(bar.tick, SLOWING[index]!)),
    ...score.annotate(spans, syllables),
  ]);
  const tracks = [conductor, ...score.instruments.map(each => instrumentTrack(each, sounds))];
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: BEAT } as const;
  return Uint8Array.from(writeMidi({ header, tracks }));
}
