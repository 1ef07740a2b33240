// The manifest's backup rules already exclude all of the app's files.
export { openSqlite as openJournalDatabase } from '../sqlite';
