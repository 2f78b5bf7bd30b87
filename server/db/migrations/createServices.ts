export const createServices = `
CREATE TABLE reference_counters (
  home_id uuid NOT NULL REFERENCES homes,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (home_id, year)
);

CREATE TABLE services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes,
  local_id uuid NOT NULL UNIQUE,
  reference text NOT NULL,
  version integer NOT NULL,
  deceased_name text NOT NULL,
  folded_name text NOT NULL,
  birth_date text,
  tax_code text,
  search_text text GENERATED ALWAYS AS (folded_name || ' ' || reference) STORED,
  transfer_at timestamptz,
  transfer_place text NOT NULL,
  funeral_at timestamptz,
  funeral_place text NOT NULL,
  -- Milliseconds, the precision of a page cursor.
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (home_id, reference),
  UNIQUE (tax_code, home_id)
);
CREATE INDEX ON services (folded_name, birth_date, home_id);
CREATE INDEX ON services (home_id, updated_at, id);
CREATE INDEX ON services (home_id, transfer_at) WHERE transfer_at IS NOT NULL;
CREATE INDEX ON services (home_id, funeral_at) WHERE funeral_at IS NOT NULL;
-- A trusted extension, so the database's owner needs no superuser to create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX ON services USING gin (search_text gin_trgm_ops);

CREATE TABLE service_versions (
  service_id uuid NOT NULL REFERENCES services,
  version integer NOT NULL,
  content jsonb NOT NULL,
  author_id uuid REFERENCES users,
  submission_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (service_id, version),
  UNIQUE (submission_id, author_id)
);

CREATE TABLE assignments (
  user_id uuid NOT NULL REFERENCES users,
  service_id uuid NOT NULL REFERENCES services,
  PRIMARY KEY (user_id, service_id)
);

CREATE TABLE media (
  remote_key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes,
  local_id uuid NOT NULL,
  media_id uuid NOT NULL,
  kind text NOT NULL,
  sha256 text NOT NULL,
  bytes bytea NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  service_id uuid REFERENCES services
);
-- JPEG and PNG are already compressed.
ALTER TABLE media ALTER bytes SET STORAGE EXTERNAL;
CREATE UNIQUE INDEX ON media (media_id, local_id, home_id, uploader_id, kind, sha256);

CREATE TABLE audit_log (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  home_id uuid NOT NULL,
  service_id uuid,
  local_id uuid,
  user_id uuid,
  action text NOT NULL,
  changed_fields text[] NOT NULL DEFAULT '{}',
  device_entry_id uuid,
  device_time timestamptz,
  server_time timestamptz NOT NULL,
  UNIQUE (device_entry_id, user_id)
);
CREATE INDEX ON audit_log (home_id, server_time);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table is append-only: table=%, operation=%', TG_TABLE_NAME, TG_OP;
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON service_versions
  EXECUTE FUNCTION reject_modification();
`;
