-- No foreign key, which would be checked for each row of a push. Every writer holds the user's row
-- lock instead, and so does the deletion of the account.
CREATE TABLE records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  updated_at bigint NOT NULL,
  -- Both are null in a tombstone.
  parent_id uuid,
  photo_id uuid,
  deleted boolean NOT NULL,
  type text NOT NULL,
  -- JSON as text, since a pull hands it on unread.
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX records_by_seq ON records (user_id, seq);
CREATE INDEX records_by_parent ON records (user_id, parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX records_by_photo ON records (user_id, photo_id) WHERE photo_id IS NOT NULL;

-- A random token for each push's range of numbers. A restored database hands the same numbers out
-- again with other tokens, which is how it recognises a cursor from before the restore.
CREATE TABLE pushes (
  user_id uuid NOT NULL,
  last_seq bigint NOT NULL,
  token uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (user_id, last_seq)
);

CREATE TABLE photos (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  unreferenced_since timestamptz DEFAULT now(),
  jpeg bytea NOT NULL,
  PRIMARY KEY (user_id, id)
);
-- A JPEG won't compress.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
