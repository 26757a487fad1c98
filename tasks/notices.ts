import { Observable } from './observable';

export interface Notice {
  tone: 'active' | 'danger' | 'warning';
  text: string;
}

const SHOWN_FOR_MS = 5000;

export const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The one passing message on screen. */
export class Notices {
  readonly current = new Observable<Notice | null>(null);
  private expiry?: ReturnType<typeof setTimeout>;

  show(tone: Notice['tone'], text: string) {
    clearTimeout(this.expiry);
    this.current.set({ tone, text });
    this.expiry = setTimeout(() => this.current.set(null), SHOWN_FOR_MS);
  }

  /** Runs `work`, shows a failure as "`what`: the cause", and says whether it worked. */
  async attempt(what: string, work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      this.show('danger', `${what}: ${causeOf(error)}`);
      return false;
    }
  }
}
