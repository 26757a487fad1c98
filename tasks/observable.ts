export interface Observed<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

/** A value that lives outside React and tells its listeners when it is replaced. */
export class Observable<Value> implements Observed<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly get = () => this.value;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  set(value: Value) {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.listeners.forEach(listener => listener());
  }
}
