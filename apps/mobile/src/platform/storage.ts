export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain or keystore. A read can reject while the phone is locked. */
export type SecureStorage = KeyValueStorage;

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  getAll(query: string, parameters?: SqlValue[]): Promise<unknown[]>;
  /** Closes the connection and deletes its file, readable or not. */
  deleteFile(): Promise<void>;
}
