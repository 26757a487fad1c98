import { REST_AFTER_MS, TICK_MS, type AudioOutput } from '../../engine/synth/context';
import { synthContext } from '../../engine/synth/webAudio';
import {
  refuse,
  StrictBuffer,
  StrictDelay,
  StrictNode,
  strictNodes,
  StrictParam,
  type StrictPlayer,
} from './strictNodes';

const QUEUE_SLOTS = 1024;

/** A silent stand-in for the phones' audio engine, which throws where that one would misbehave. */
export class StrictEngine {
  readonly sampleRate = 48000;
  currentTime = 0;
  isRunning = true;
  /** Every node that still has an output. */
  readonly connected = new Set<StrictNode>();
  /** Those given automation since the last render. */
  readonly automated = new Set<StrictNode>();
  onVoice: (voice: StrictPlayer) => void = () => {};
  private commands = 0;
  private graphChanges = 0;
  readonly destination = new StrictNode(this);

  createBuffer(channels: number, length: number, sampleRate: number) {
    if (sampleRate !== this.sampleRate) refuse("a buffer's own sample rate is ignored");
    return new StrictBuffer(channels, length);
  }

  command(count = 1) {
    this.commands += count;
    if (this.commands > QUEUE_SLOTS) refuse('commands past 1,024 between two renders are dropped');
  }

  changeGraph() {
    if (!this.isRunning) refuse('the graph cannot be changed while the context is suspended');
    if (++this.graphChanges > QUEUE_SLOTS) refuse('graph changes past 1,024 block the thread');
  }

  render(seconds: number) {
    const isSteady = (node: StrictNode) => !node.needsSteadyInput || node.isSteady;
    if (![...this.automated].every(isSteady)) refuse('an idle bus stops reading its automation');
    this.automated.clear();
    this.currentTime += seconds;
    this.commands = this.graphChanges = 0;
  }

  /** The rules that hold of the graph as a whole. */
  checkGraph() {
    for (const node of this.connected) {
      const isEffect = node instanceof StrictDelay || node instanceof strictNodes.ConvolverNode;
      if (isEffect && !node.isSteady) refuse('an effect goes silent after a gap in its input');
      const isShared =
        node.outputs.size > 1 && [...node.outputs].some(to => to instanceof StrictParam);
      if (isShared && !node.leadsTo(this.destination))
        refuse('a modulator with no way out stops running');
    }
    if ([...this.destination.inputs].some(node => !(node instanceof strictNodes.WaveShaperNode))) {
      refuse('there is no compressor, so only the soft clip may feed the output');
    }
  }
}

/** An `AudioOutput` on that engine, whose clock moves only when a test says so. */
export class StrictAudio implements AudioOutput {
  readonly engine = new StrictEngine();
  readonly context = synthContext(this.engine, strictNodes);
  /** Every voice made so far. */
  voices: StrictPlayer[] = [];
  private restAt = Infinity;
  private readonly tickListeners = new Set<() => void>();
  private readonly interruptionListeners = new Set<() => void>();

  constructor() {
    this.engine.isRunning = false;
    this.engine.onVoice = voice => this.voices.push(voice);
  }

  /** The voices that have started and have not been stopped. */
  get sounding(): StrictPlayer[] {
    const now = this.engine.currentTime;
    return this.voices.filter(voice => voice.startAt <= now && voice.stopAt > now);
  }

  async start() {
    this.engine.isRunning = true;
    this.restAt = Infinity;
  }

  rest() {
    this.restAt = this.engine.currentTime + REST_AFTER_MS / 1000;
  }

  onTick(listener: () => void) {
    this.tickListeners.add(listener);
    return () => {
      this.tickListeners.delete(listener);
    };
  }

  onInterruption(listener: () => void) {
    this.interruptionListeners.add(listener);
    return () => {
      this.interruptionListeners.delete(listener);
    };
  }

  interrupt() {
    this.interruptionListeners.forEach(listener => listener());
  }

  advance(seconds: number) {
    for (let left = seconds; left > 1e-9; left -= TICK_MS / 1000) {
      if (this.engine.currentTime >= this.restAt) this.engine.isRunning = false;
      if (this.engine.isRunning) this.engine.render(Math.min(left, TICK_MS / 1000));
      this.tickListeners.forEach(listener => listener());
    }
    this.engine.checkGraph();
  }
}
