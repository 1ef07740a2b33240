export const ALERT_LOG_TABLE = `
CREATE TABLE alert_log (
  type TEXT NOT NULL,
  local_date TEXT NOT NULL,
  scheduled_at TEXT NOT NULL,
  PRIMARY KEY (type, local_date)
) STRICT;
`;
