/** The tables that hold downloaded office data, and the indexes of the Services list. */
export const cacheSchema = `
  CREATE TABLE rule_sets (
    home_id TEXT PRIMARY KEY,
    rule_set TEXT NOT NULL
  ) STRICT;

  CREATE TABLE schedules (
    home_id TEXT PRIMARY KEY,
    items TEXT NOT NULL,
    last_date TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE office_services (
    remote_id TEXT PRIMARY KEY,
    local_id TEXT NOT NULL,
    home_id TEXT NOT NULL,
    reference TEXT NOT NULL,
    deceased_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX office_services_by_update ON office_services (home_id, updated_at DESC);

  CREATE TABLE office_copies (
    remote_id TEXT PRIMARY KEY,
    home_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    used_at TEXT NOT NULL,
    office_copy TEXT NOT NULL
  ) STRICT;

  CREATE INDEX services_by_home_status ON services (home_id, status, updated_at DESC);
`;
