export type BackupFault =
  | { code: 'tooLarge' | 'empty' | 'notUtf8' | 'foreign' | 'truncated' | 'newerVersion' }
  /** `path` locates the first invalid value, as in `['checkIns', 2, 'note']`. */
  | { code: 'invalid'; path: PropertyKey[] };

/** A file that cannot be restored. It is thrown before anything is written. */
export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    options?: ErrorOptions,
  ) {
    super(`backup file refused: ${JSON.stringify(fault)}`, options);
    this.name = 'BackupError';
  }
}
