import { RecordsUnavailable, type Sql } from './sql';

// A released entry never changes. Its place in the list is the version that it leads to.
export const MIGRATIONS = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    exam TEXT NOT NULL,
    topics TEXT NOT NULL,
    count INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    finishedAt INTEGER,
    score INTEGER NOT NULL,
    deadline INTEGER,
    position INTEGER NOT NULL
  );
  CREATE INDEX sessions_by_finish ON sessions (finishedAt);
  CREATE INDEX sessions_by_kind ON sessions (kind, finishedAt);

  CREATE TABLE session_items (
    sessionId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    position INTEGER NOT NULL,
    topic TEXT NOT NULL,
    domain TEXT NOT NULL,
    optionOrder TEXT NOT NULL,
    drill TEXT,
    flagged INTEGER NOT NULL DEFAULT 0,
    draftIndex INTEGER,
    draftText TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (sessionId, questionId)
  );

  CREATE TABLE attempts (
    sessionId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    id TEXT NOT NULL,
    topic TEXT NOT NULL,
    chosenIndex INTEGER,
    numericValue REAL,
    correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    day TEXT NOT NULL,
    PRIMARY KEY (sessionId, questionId)
  ) WITHOUT ROWID;

  -- Running totals, so that no screen has to read every attempt.
  CREATE TABLE topic_totals (
    topic TEXT PRIMARY KEY,
    total INTEGER NOT NULL,
    correct INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE study_days (day TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE last_answers (
    questionId TEXT PRIMARY KEY,
    correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    day TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER total_attempt AFTER INSERT ON attempts BEGIN
    INSERT INTO topic_totals VALUES (NEW.topic, 1, NEW.correct)
      ON CONFLICT DO UPDATE SET total = total + 1, correct = correct + NEW.correct;
    INSERT INTO study_days VALUES (NEW.day) ON CONFLICT DO NOTHING;
    REPLACE INTO last_answers
      SELECT questionId, NEW.correct, NEW.answeredAt, NEW.day FROM session_items
      WHERE sessionId = NEW.sessionId AND questionId = NEW.questionId AND drill IS NULL;
  END;

  CREATE TABLE bookmarks (questionId TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE daily_usage (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL,
    answered INTEGER NOT NULL
  );

  CREATE TABLE lift_plans (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    liftDate TEXT NOT NULL,
    chartId TEXT NOT NULL,
    craneType TEXT NOT NULL,
    configuration TEXT NOT NULL,
    support TEXT NOT NULL,
    boomLengthFt REAL NOT NULL,
    radiusFt REAL NOT NULL,
    rowRadiusFt REAL NOT NULL,
    loadLb REAL NOT NULL,
    hookBlockLb REAL NOT NULL,
    riggingLb REAL NOT NULL,
    jibLb REAL NOT NULL,
    grossLb REAL NOT NULL,
    netLb REAL NOT NULL,
    percent REAL,
    critical INTEGER NOT NULL,
    windMph REAL,
    sailAreaSqFt REAL,
    decision TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX lift_plans_by_age ON lift_plans (createdAt);

  CREATE TABLE rope_inspections (
    id TEXT PRIMARY KEY,
    ropeId TEXT NOT NULL,
    diameterIn REAL NOT NULL,
    ropeType TEXT NOT NULL,
    brokenPerLay INTEGER NOT NULL,
    brokenPerStrand INTEGER NOT NULL,
    corrosion TEXT NOT NULL,
    kink INTEGER NOT NULL,
    birdcage INTEGER NOT NULL,
    diameterLossPct REAL NOT NULL,
    otherDamage TEXT NOT NULL,
    result TEXT NOT NULL,
    triggeredCriteria TEXT NOT NULL,
    inspectedAt INTEGER NOT NULL
  );
  CREATE INDEX rope_inspections_by_age ON rope_inspections (inspectedAt);

  CREATE TABLE checklists (
    id TEXT PRIMARY KEY,
    craneLabel TEXT NOT NULL,
    items TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    completedAt INTEGER
  );
  CREATE INDEX checklists_by_age ON checklists (startedAt);
  `,
];

export async function migrate(sql: Sql, migrations = MIGRATIONS): Promise<void> {
  const [stored] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) {
    throw new RecordsUnavailable(
      'Your records were saved by a newer version of HookReady. Update the app to open them.',
    );
  }
  for (const [step, script] of migrations.slice(version).entries()) {
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${script} PRAGMA user_version = ${version + step + 1};`),
    );
  }
}
