import { parseMidi, type MidiData, type MidiHeader } from 'midi-file';
import { barMap } from './bars';
import { bytesOf } from './bytes';
import { findChunks, type Container } from './chunks';
import { DrumTracker } from './drums';
import { checkMidiSize } from './limits';
import { byTick } from './search';
import { metricalTempo, smpteTempo } from './tempo';
import { Timeline } from './timeline';
import type { MidiSong, TempoMap, TimedEvent } from './types';

export { checkMidiSize, MAX_MIDI_BYTES } from './limits';

/** A file may ring on this long after its last note or word; a longer silence is an accident. */
const MAX_TAIL_MS = 4000;

/** Reads all that can be read. Throws, with the cause in a user's words, if nothing can be played. */
export function readMidi(bytes: Uint8Array): MidiSong {
  checkMidiSize(bytes.length);
  const container = findChunks(bytes);
  const timeline = new Timeline();
  const xf = { XFIH: new Timeline(), XFKM: new Timeline() };
  const { header } = parseChunk(container, new Uint8Array());
  for (const { id, body } of container.chunks) {
    const target = id === 'XFIH' || id === 'XFKM' ? xf[id] : timeline;
    // Format 2 holds separate pieces, which play one after another.
    const startTick = header.format === 2 ? target.lastTick : 0;
    target.addTrack(parseChunk(container, body).tracks[0] ?? [], startTick);
  }

  const { tracks, annotations, notes } = timeline;
  if (notes.every(channel => channel.length === 0)) {
    const cause = container.damagedTracks > 0 ? 'is damaged and has' : 'has';
    throw new Error(`The file ${cause} no notes to play.`);
  }
  timeline.sortNotes();

  const signatures = annotations
    .flatMap(track => track.filter(({ type }) => type === 'setTempo' || type === 'timeSignature'))
    .sort(byTick);
  const { ticksPerBeat, tempo } = timeBase(header, signatures);
  const endTick = endOf(timeline, tempo);
  return {
    ticksPerBeat,
    tracks,
    annotations,
    xfChunks: { information: xf.XFIH.annotations.flat(), karaoke: xf.XFKM.annotations.flat() },
    notes,
    drums: drumChannels(timeline),
    tempo,
    bars: barMap(signatures, ticksPerBeat),
    endTick,
    durationMs: Math.round(tempo.msAt(endTick)),
    warning: damageWarning(container.damagedTracks),
  };
}

const ONE_TRACK_FILE = bytesOf('MThd\0\0\0\x06......MTrk....');

/** `midi-file` reads only whole files, so each chunk is handed to it as a file of one track. */
function parseChunk({ header }: Container, body: Uint8Array): MidiData {
  const file = new Uint8Array(ONE_TRACK_FILE.length + body.length);
  file.set(ONE_TRACK_FILE);
  file.set(header, 8);
  file.set(body, ONE_TRACK_FILE.length);
  const fields = new DataView(file.buffer);
  fields.setUint16(10, 1);
  fields.setUint32(18, body.length);
  return parseMidi(file);
}

function timeBase(header: MidiHeader, signatures: TimedEvent[]) {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  if (ticksPerBeat) return { ticksPerBeat, tempo: metricalTempo(signatures, ticksPerBeat) };

  const ticksPerSecond = (framesPerSecond === 29 ? 29.97 : framesPerSecond) * ticksPerFrame;
  if (ticksPerSecond === 0) throw new Error('The file is damaged: its header gives no time base.');
  const tempo = smpteTempo(signatures, ticksPerSecond);
  return { ticksPerBeat: Math.ceil((ticksPerSecond * 60) / tempo.firstBpm), tempo };
}

function endOf({ annotations, lastSound, lastTick }: Timeline, tempo: TempoMap): number {
  let lastHeard = lastSound;
  for (const track of annotations) {
    const lastWord = track.filter(event => event.type === 'lyrics').pop();
    lastHeard = Math.max(lastHeard, lastWord?.tick ?? 0);
  }
  return Math.min(lastTick, Math.ceil(tempo.tickAt(tempo.msAt(lastHeard) + MAX_TAIL_MS)));
}

function drumChannels({ setup, notes }: Timeline): boolean[] {
  setup.sort(byTick);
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
