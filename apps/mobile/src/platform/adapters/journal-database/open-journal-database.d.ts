import type { SqliteConnection } from '../../storage';

/** Opens the journal in a location that cloud backups leave out. */
export function openJournalDatabase(): Promise<SqliteConnection>;
