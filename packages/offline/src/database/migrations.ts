/**
 * A synced table holds each record as JSON in `data`, beside the columns that queries need.
 * `generation` is the fresh pull that last brought the row. `gone` marks a row that
 * the server no longer sends but that unsent work still names.
 */
const synced = (name: string, columns = ""): string => `
  CREATE TABLE ${name} (
    id TEXT PRIMARY KEY NOT NULL,
    generation INTEGER NOT NULL,
    gone INTEGER NOT NULL DEFAULT 0,
    ${columns}
    data TEXT NOT NULL
  );`;

const firstSchema = `
  ${synced("settings")}
  ${synced("users")}
  ${synced("territories")}
  ${synced("profileQuestions")}
  ${synced("surveys")}
  ${synced("journeys")}
  ${synced("products")}

  ${synced("customers", "codeKey TEXT, searchText TEXT, deletedAt TEXT,")}
  CREATE INDEX customersByCode ON customers (codeKey);
  CREATE INDEX customersListed ON customers (searchText) WHERE NOT gone AND deletedAt IS NULL;
  CREATE INDEX customersHere ON customers (id) WHERE NOT gone;

  ${synced(
    "orders",
    `customerId TEXT, userId TEXT, status TEXT, queuedAt TEXT, sentAt TEXT,
     total INTEGER, lineCount INTEGER,`,
  )}
  CREATE INDEX ordersByCustomer ON orders (customerId, queuedAt);
  CREATE INDEX ordersByTime ON orders (queuedAt, status, customerId, total, id);

  ${synced("calls", "customerId TEXT, userId TEXT, at TEXT, outcome TEXT,")}
  CREATE INDEX callsByCustomer ON calls (customerId, at);

  ${synced("profileAnswers", "customerId TEXT,")}
  CREATE INDEX profileAnswersByCustomer ON profileAnswers (customerId);

  ${synced("surveyResponses", "customerId TEXT, userId TEXT, surveyId TEXT, submittedAt TEXT,")}
  CREATE INDEX surveyResponsesByCustomer ON surveyResponses (customerId);

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    customerId TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    data TEXT NOT NULL
  );

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    recordId TEXT NOT NULL,
    customerId TEXT,
    queuedAt TEXT NOT NULL,
    -- Goes up with each edit, so that the receipt for an earlier upload does not clear the item.
    revision INTEGER NOT NULL DEFAULT 1,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    -- JSON. Set while the item is failed.
    refusal TEXT,
    -- JSON: the record as the server is known to have it. NULL if the server may not have it.
    serverCopy TEXT,
    -- JSON: what the rep changed. NULL means the whole record.
    editedFields TEXT,
    UNIQUE (kind, recordId)
  );
  CREATE INDEX outboxByCustomer ON outbox (customerId);

  -- Whose a calendar event is, where the rep has said so. NULL: no one's.
  CREATE TABLE diaryLinks (eventId TEXT PRIMARY KEY NOT NULL, customerId TEXT);

  -- The product report so far, and the orders that are in it. Both can be made again.
  CREATE TABLE totalledOrders (orderId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
  CREATE TABLE productTotals (
    productId TEXT PRIMARY KEY NOT NULL,
    sku TEXT,
    name TEXT,
    cases INTEGER,
    splits INTEGER,
    distributionCases INTEGER,
    distributionSplits INTEGER,
    total INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE pullState (
    epoch TEXT,
    since TEXT,
    page TEXT,
    generation INTEGER NOT NULL DEFAULT 0,
    recovering INTEGER NOT NULL DEFAULT 0,
    ready INTEGER NOT NULL DEFAULT 0,
    clockOffset INTEGER NOT NULL DEFAULT 0,
    lastSyncAt TEXT
  );
  INSERT INTO pullState DEFAULT VALUES;`;

/** Append only: a released entry never changes. `user_version` counts those applied. */
export const migrations: readonly string[] = [firstSchema];
