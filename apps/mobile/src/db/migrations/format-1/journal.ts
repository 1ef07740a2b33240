export const JOURNAL_TABLES = `
CREATE TABLE snapshots (
  local_date TEXT PRIMARY KEY,
  levels_json TEXT NOT NULL,
  snapshot_json TEXT NOT NULL
) STRICT;

CREATE INDEX snapshot_levels ON snapshots (local_date, levels_json);

CREATE TABLE check_ins (
  local_date TEXT PRIMARY KEY,
  id TEXT NOT NULL,
  feeling TEXT,
  note TEXT NOT NULL,
  symptoms TEXT NOT NULL,
  source TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT
) STRICT;

CREATE TABLE routine_items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  unit TEXT,
  sort_order INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE routine_entries (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES routine_items (id),
  at TEXT NOT NULL,
  local_date TEXT NOT NULL,
  amount REAL,
  unit TEXT,
  updated_at TEXT NOT NULL,
  deleted_at TEXT
) STRICT;

CREATE INDEX routine_entries_by_date ON routine_entries (local_date);
CREATE INDEX routine_entries_by_item ON routine_entries (item_id, at);
`;
