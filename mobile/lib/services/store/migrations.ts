/** Applied in order and counted by `PRAGMA user_version`. A released step is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE accounts (
    id INTEGER PRIMARY KEY,
    server TEXT NOT NULL,
    user_id TEXT NOT NULL,
    UNIQUE (server, user_id)
  );

  CREATE TABLE notes (
    account INTEGER NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (account, key)
  ) WITHOUT ROWID;

  CREATE TABLE records (
    account INTEGER NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT,                -- what screens show; NULL for a deleted draft
    beneath TEXT,             -- the server's copy, while unsent work lies on top of it
    sync_state TEXT NOT NULL,
    updated_at TEXT NOT NULL, -- of the server's copy
    removed INTEGER NOT NULL DEFAULT 0, -- gone from the feed, spared for unsent work
    owner_id TEXT,
    property_id TEXT,
    parent_id TEXT,
    at TEXT,
    status TEXT,
    UNIQUE (account, kind, id)
  );
  CREATE INDEX records_by_time ON records (account, kind, at) WHERE at IS NOT NULL;
  CREATE INDEX records_by_status ON records (account, kind, status, at) WHERE status IS NOT NULL;
  CREATE INDEX records_by_parent ON records (account, kind, parent_id) WHERE parent_id IS NOT NULL;
  CREATE INDEX checkpoints_by_property ON records (account, kind, property_id)
    WHERE kind = 'checkpoint';
  CREATE INDEX records_removed ON records (account) WHERE removed = 1;

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    account INTEGER NOT NULL,
    change_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    op TEXT NOT NULL,
    parents TEXT NOT NULL,
    thread TEXT NOT NULL,
    base TEXT,
    state TEXT NOT NULL,
    replay INTEGER NOT NULL DEFAULT 0,
    tries INTEGER NOT NULL DEFAULT 0,
    made_at INTEGER NOT NULL,
    not_before INTEGER NOT NULL DEFAULT 0,
    ask_after INTEGER,
    failed_at INTEGER,
    done_at INTEGER,
    error TEXT,
    message TEXT
  );
  CREATE INDEX outbox_unsent ON outbox (account, seq) WHERE state <> 'done';
  CREATE INDEX outbox_by_record ON outbox (account, id);

  CREATE TABLE points (
    account INTEGER NOT NULL,
    id TEXT NOT NULL,
    shift_id TEXT NOT NULL,
    recorded_at TEXT NOT NULL,
    body TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'waiting',
    not_before INTEGER NOT NULL DEFAULT 0,
    UNIQUE (account, id)
  );
  CREATE INDEX points_by_shift ON points (account, shift_id, recorded_at);
  CREATE INDEX points_unsent ON points (account, recorded_at) WHERE state <> 'done';
  `,
  `
  UPDATE outbox SET op = json_object('type', 'action', 'name', 'alarm.' || (op ->> '$.action.name'),
    'input', json_remove(op -> '$.action', '$.name')) WHERE op ->> '$.type' = 'alarm';
  UPDATE outbox SET op = json_object('type', 'action', 'name', 'report.review',
    'input', json_set(op -> '$.review', '$.at', op ->> '$.at', '$.changeId', change_id))
    WHERE op ->> '$.type' = 'review';
  `,
  `
  ALTER TABLE outbox ADD answer TEXT;
  ALTER TABLE records ADD fed_at TEXT NOT NULL DEFAULT ''; -- where the feed will bring it again
  `,
];
