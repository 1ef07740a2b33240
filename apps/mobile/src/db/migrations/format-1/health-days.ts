export const HEALTH_DAYS_TABLE = `
CREATE TABLE health_days (
  local_date TEXT PRIMARY KEY,
  sleep_min INTEGER,
  hrv_ms REAL,
  resting_hr REAL
) STRICT;
`;
