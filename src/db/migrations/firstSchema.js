const records = `
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    -- Waiting to be sent.
    queued INTEGER NOT NULL,
    -- A task that has its completion.
    finished INTEGER NOT NULL DEFAULT 0,
    -- The record's type, or null in a tombstone.
    living TEXT AS (iif(body ->> 'deletedAt' IS NULL, body ->> 'type', NULL)),
    date TEXT AS (coalesce(body ->> 'date', body ->> 'occurredOn', '')),
    milestone_id TEXT AS (body ->> 'milestoneId'),
    action_id TEXT AS (body ->> 'actionId'),
    moves INTEGER AS (coalesce(body ->> 'delta', body ->> 'reading') IS NOT NULL),
    -- Parents are sent first and tombstones last.
    send_order INTEGER AS (
      CASE coalesce(living, '') WHEN 'vision' THEN 0 WHEN 'milestone' THEN 1 WHEN 'action' THEN 2
        WHEN '' THEN 4 ELSE 3 END
    )
  );
  CREATE INDEX records_by_day ON records (living, date);
  CREATE INDEX entries_by_milestone ON records (milestone_id, date) WHERE moves;
  CREATE INDEX actions_by_state ON records (finished, milestone_id) WHERE living = 'action';
  CREATE INDEX moments_by_milestone ON records (milestone_id) WHERE living = 'moment';
  CREATE INDEX queue ON records (send_order, date) WHERE queued;

  -- A completion is its own progress entry, so neither can exist without the other.
  CREATE VIEW progress_entries AS SELECT milestone_id, date, action_id, body FROM records WHERE moves;
`;

const deviceOnly = `
  CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE photo_files (id TEXT PRIMARY KEY, upload_state TEXT NOT NULL) WITHOUT ROWID;
`;

const derived = `
  -- Where each milestone stood at the end of each day with entries: see core/progress.js.
  CREATE TABLE standings (
    milestone_id TEXT, date TEXT, body TEXT NOT NULL,
    PRIMARY KEY (milestone_id, date)
  ) WITHOUT ROWID;

  -- The days of each action's completions and skips: see core/daySets.js.
  CREATE TABLE day_sets (
    action_id TEXT, type TEXT, milestone_id TEXT, block INTEGER, bits INTEGER NOT NULL,
    PRIMARY KEY (action_id, type, milestone_id, block)
  ) WITHOUT ROWID;
  CREATE INDEX day_sets_by_block ON day_sets (block);
`;

const block = (row) => `unixepoch(${row}.date) / 86400 / 30`;
const bit = (row) => `(1 << (unixepoch(${row}.date) / 86400 % 30))`;

const dropLaterStandings = (row) => `
  DELETE FROM standings WHERE ${row}.moves AND milestone_id = ${row}.milestone_id AND date >= ${row}.date;`;

const addNewDay = `
  INSERT INTO day_sets
    SELECT new.action_id, new.living, coalesce(new.milestone_id, ''), ${block('new')}, ${bit('new')}
    WHERE new.action_id IS NOT NULL
    ON CONFLICT DO UPDATE SET bits = bits | excluded.bits;`;

const dropOldDay = `
  UPDATE day_sets SET bits = bits & ~${bit('old')}
    WHERE action_id = old.action_id AND type = old.living
      AND milestone_id = coalesce(old.milestone_id, '') AND block = ${block('old')};`;

const markTask = (id) => `
  UPDATE records
    SET finished = EXISTS (SELECT 1 FROM day_sets WHERE action_id = records.id AND type = 'completion' AND bits)
    WHERE id = ${id} AND body ->> 'kind' = 'task';`;

const upkeep = `
  CREATE TRIGGER record_added AFTER INSERT ON records BEGIN
    ${dropLaterStandings('new')}
    ${addNewDay}
    ${markTask('coalesce(new.action_id, new.id)')}
  END;

  CREATE TRIGGER record_changed AFTER UPDATE OF body ON records WHEN new.body <> old.body BEGIN
    ${dropLaterStandings('old')}
    ${dropLaterStandings('new')}
    DELETE FROM standings WHERE milestone_id = old.id
      AND json_extract(old.body, '$.startValue', '$.targetValue')
        <> json_extract(new.body, '$.startValue', '$.targetValue');
    ${dropOldDay}
    ${addNewDay}
    ${markTask('coalesce(new.action_id, old.action_id, new.id)')}
  END
`;

export const firstSchema = records + deviceOnly + derived + upkeep;
