export type Stop = () => void;

export interface Secrets {
  getItem: (key: string) => Promise<string | null>;
  /** Reads and writes as one step, also among browser tabs. Null stands for no value. */
  update: (key: string, change: (value: string | null) => string | null) => Promise<void>;
}

export interface Storage extends Secrets {
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Tells of each `update` by which another browser tab changed a value. */
  onUpdateElsewhere: (listener: (key: string) => void) => Stop;
}

export interface Signal {
  subscribe: (listener: (on: boolean) => void) => Stop;
}

export interface Timers {
  after: (delayMs: number, run: () => void) => Stop;
}

export interface Share {
  /** `copied` where there is no share sheet, and the text went to the clipboard instead. */
  text: (text: string) => Promise<'offered' | 'copied'>;
  json: (fileName: string, json: string) => Promise<void>;
}
