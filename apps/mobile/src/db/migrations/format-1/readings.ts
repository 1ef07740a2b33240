export const READINGS_TABLE = `
CREATE TABLE readings (
  id TEXT PRIMARY KEY,
  local_date TEXT NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  location_label TEXT NOT NULL,
  context_key TEXT NOT NULL
) STRICT;
`;
