/** A value that views can follow, in the shape that `useSyncExternalStore` takes. */
export type Readable<State> = { get: () => State; subscribe: (listener: () => void) => () => void };

export class Store<State extends object> implements Readable<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private current: State) {}

  readonly get = (): State => this.current;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected set(change: Partial<State>): void {
    this.current = { ...this.current, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
