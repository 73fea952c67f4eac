export interface AppConfig {
  /** With no trailing slash. */
  readonly apiUrl: string;
}

/** Holds one secret in the keychain. */
export interface SessionStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** A write has failed, and so did the one before it. The first failure has been reported already. */
export class RepeatedWriteError extends Error {
  constructor(cause: unknown) {
    super('The device still cannot store anything', { cause });
  }
}

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

export interface Connectivity {
  /** Reports the present state soon after subscribing, then each change. Unknown counts as online. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface CrashReports {
  /** Never throws and never waits. */
  report(error: unknown): void;
}
