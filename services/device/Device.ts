export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keys may hold only letters, digits, ".", "-" and "_". */
export interface Secrets extends KeyValueStore {
  /** False where secrets are forgotten when the app closes. */
  readonly lasting: boolean;
}

export interface KeyPress {
  /** Lower case. */
  key: string;
  /** Control or Command. */
  command: boolean;
  shift: boolean;
}

/** The small things that every part of the app asks of the machine it runs on. */
export interface Device {
  now(): number;
  newId(): string;
  /** Resolves once waiting input and drawing have had their turn on the thread. */
  nextTurn(): Promise<void>;
  preferences: KeyValueStore;
  secrets: Secrets;
  /** A light tick under the hand, where there is a motor for it. */
  tick?(): void;
  /** The listener returns whether it used the key. */
  onKeyPress?(listener: (press: KeyPress) => boolean): () => void;
  /** Where the app can be closed at any moment, asks first until the returned function is called. */
  holdOpen?(): () => void;
  /** Where a failed start can only be retried from scratch. */
  restart?(): void;
}
