import type { SynthContext } from './context';

/**
 * The phones' engine silently drops what exceeds 1,024 commands between two renders. The rest of
 * that is kept for Stop, which cannot wait.
 */
const COMMANDS_PER_RENDER = 560;

/** Meters the work that can wait for the next tick. */
export class CommandBudget {
  private spent = 0;
  private since = -1;

  constructor(private readonly context: SynthContext) {}

  hasRoom(): boolean {
    this.spend(0);
    return this.spent < COMMANDS_PER_RENDER;
  }

  spend(commands: number): void {
    const now = this.context.now();
    this.spent = (now === this.since ? this.spent : 0) + commands;
    this.since = now;
  }
}
