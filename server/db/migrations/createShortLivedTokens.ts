export const createShortLivedTokens = `
CREATE TABLE sso_codes (
  code_hash text PRIMARY KEY,
  code_challenge text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);

CREATE TABLE document_links (
  token_hash text PRIMARY KEY,
  home_id uuid NOT NULL REFERENCES homes,
  service_id uuid NOT NULL REFERENCES services,
  kind text NOT NULL,
  session_id uuid,
  expires_at timestamptz NOT NULL
);
`;
