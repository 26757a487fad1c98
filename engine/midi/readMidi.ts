import type { MidiHeader } from 'midi-file';
import { barMap } from './bars';
import { findChunks, type Chunk } from './chunks';
import { DrumTracker } from './drums';
import { checkMidiSize } from './limits';
import { playable } from './playable';
import { runParser } from './runParser';
import { byTick, joined, lastUpTo, tickOf } from './search';
import { Survey } from './survey';
import { metricalTempo, smpteTempo } from './tempo';
import type { MidiSong, TempoMap, TimedEvent } from './types';

export { checkMidiSize, MAX_MIDI_BYTES } from './limits';

/** A file may ring on this long after its last note or word; a longer silence is an accident. */
const MAX_TAIL_MS = 4000;
const MAX_SILENCE_MS = 10 * 60_000;
const ENDS_EARLY = 'The file is damaged: it falls silent for over ten minutes, so it ends there.';

/** Reads all that can be read. Throws, with the cause in a user's words, if nothing can be played. */
export function readMidi(bytes: Uint8Array): MidiSong {
  checkMidiSize(bytes.length);
  const { header: headerBytes, chunks, damagedTracks } = findChunks(bytes);
  const { header, parse } = runParser(headerBytes);
  const chunksOf = (id: Chunk['id']) => chunks.filter(chunk => chunk.id === id);
  const eventsOf = ({ runs }: Chunk, startTick = 0) => playable(joined(runs.map(parse)), startTick);

  const survey = new Survey();
  const parts = chunksOf('MTrk').map(chunk => {
    // Format 2 holds separate pieces, which play one after another.
    const startTick = header.format === 2 ? survey.lastTick : 0;
    survey.addTrack(chunk.runs, parse, startTick);
    return { chunk, startTick };
  });
  survey.sort();
  const { annotations, notes, signatures, trackHasNotes } = survey;
  if (!trackHasNotes.includes(true)) {
    throw new Error(
      `The file ${damagedTracks > 0 ? 'is damaged and has' : 'has'} no notes to play.`,
    );
  }

  const { ticksPerBeat, tempo } = timeBase(header, signatures);
  const breakTick = breakIn(survey, tempo);
  const endTick = endOf(breakTick ?? survey.lastHeard, survey, tempo);
  const xfChunk = (id: Chunk['id']) => chunksOf(id).flatMap(chunk => eventsOf(chunk));
  let tracks: TimedEvent[][] | undefined;
  return {
    ticksPerBeat,
    // Only playback needs every event. Letting them go until then makes a scan much faster.
    get tracks() {
      return (tracks ??= parts.map(({ chunk, startTick }) => eventsOf(chunk, startTick)));
    },
    trackHasNotes,
    annotations,
    signatures,
    xfChunks: { information: xfChunk('XFIH'), karaoke: xfChunk('XFKM') },
    notes,
    drums: drumChannels(survey),
    tempo,
    bars: barMap(signatures, ticksPerBeat),
    endTick,
    durationMs: Math.round(tempo.msAt(endTick)),
    warning: breakTick === undefined ? damageWarning(damagedTracks) : ENDS_EARLY,
  };
}

function timeBase(header: MidiHeader, signatures: TimedEvent[]) {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  if (ticksPerBeat) return { ticksPerBeat, tempo: metricalTempo(signatures, ticksPerBeat) };

  const ticksPerSecond = (framesPerSecond === 29 ? 29.97 : framesPerSecond) * ticksPerFrame;
  if (ticksPerSecond === 0) throw new Error('The file is damaged: its header gives no time base.');
  const tempo = smpteTempo(signatures, ticksPerSecond);
  return { ticksPerBeat: Math.ceil((ticksPerSecond * 60) / tempo.firstBpm), tempo };
}

/** The last note before a silence that only a garbled time can explain, if there is one. */
function breakIn({ notes, lastHeard }: Survey, tempo: TempoMap): number | undefined {
  let reached = Math.min(...notes.map(channel => channel[0]?.tick ?? Infinity));
  for (;;) {
    const horizon = tempo.tickAt(tempo.msAt(reached) + MAX_SILENCE_MS);
    if (horizon >= lastHeard) return undefined;
    const next = Math.max(...notes.map(channel => lastUpTo(channel, horizon, tickOf)?.tick ?? 0));
    if (next <= reached) return reached;
    reached = next;
  }
}

function endOf(lastHeard: number, { lastTick }: Survey, tempo: TempoMap): number {
  return Math.min(lastTick, Math.ceil(tempo.tickAt(tempo.msAt(lastHeard) + MAX_TAIL_MS)));
}

function drumChannels({ setup, notes }: Survey): boolean[] {
  const tracker = new DrumTracker();
  const drums: boolean[] = [];
  const entries = notes.map((list, channel) => ({ channel, tick: list[0]?.tick ?? Infinity }));
  let fed = 0;
  for (const { channel, tick } of entries.sort(byTick)) {
    while (fed < setup.length && setup[fed]!.tick <= tick) tracker.feed(setup[fed++]!);
    drums[channel] = tracker.isDrums(channel);
  }
  return drums;
}

function damageWarning(damagedTracks: number): string | null {
  if (damagedTracks === 0) return null;
  const tracks = damagedTracks === 1 ? 'one track is' : `${damagedTracks} tracks are`;
  return `The file is damaged: ${tracks} cut short or missing. The rest plays.`;
}
