/**
 * The tables of format version 1 that hold the user's own work. Everything personal but the display
 * name is in `drafts` or cascades from it, so deleting that one row wipes a service.
 */
export const serviceSchema = `
  CREATE TABLE services (
    local_id TEXT PRIMARY KEY,
    home_id TEXT NOT NULL,
    remote_id TEXT UNIQUE,
    reference TEXT,
    status TEXT NOT NULL,
    current_step TEXT NOT NULL,
    display_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    sent_at TEXT
  ) STRICT;
  CREATE INDEX services_by_status ON services (status);

  CREATE TABLE drafts (
    local_id TEXT PRIMARY KEY REFERENCES services ON DELETE CASCADE,
    errors TEXT NOT NULL DEFAULT '[]',
    conflict_remote_id TEXT,
    base_version INTEGER,
    base_content TEXT,
    form_history TEXT,
    draft TEXT NOT NULL
  ) STRICT;

  -- The queue is ordered by sequence, which a wrong device clock cannot disturb.
  CREATE TABLE submissions (
    sequence INTEGER PRIMARY KEY,
    local_id TEXT NOT NULL UNIQUE REFERENCES drafts ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at TEXT,
    last_failure TEXT,
    is_outcome_unknown INTEGER NOT NULL DEFAULT 0,
    payload TEXT NOT NULL
  ) STRICT;

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    local_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
    bytes BLOB NOT NULL
  ) STRICT;
  CREATE INDEX media_by_service ON media (local_id);

  -- Apart from media, because an update of that row would rewrite its whole BLOB.
  CREATE TABLE uploads (
    media_id TEXT PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    remote_key TEXT NOT NULL
  ) STRICT;

  CREATE TABLE access_log (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_sealed INTEGER NOT NULL DEFAULT 0,
    entry TEXT NOT NULL
  ) STRICT;
`;
