const VERSION_1 = `
CREATE TABLE surveys (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

-- Each *_key column holds toNameKey of its text column, and '' when that is empty or NULL.
CREATE TABLE observations (
  id TEXT PRIMARY KEY,
  survey_id TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
  photo_path TEXT NOT NULL,
  observed_at TEXT NOT NULL,
  observed_at_epoch_ms INTEGER NOT NULL,
  time_source TEXT NOT NULL,
  latitude REAL CHECK (latitude BETWEEN -90 AND 90),
  longitude REAL CHECK (longitude BETWEEN -180 AND 180),
  location_accuracy_m REAL,
  location_source TEXT NOT NULL,
  flower_name TEXT NOT NULL,
  flower_name_key TEXT NOT NULL,
  insect_group TEXT,
  insect_group_key TEXT NOT NULL,
  insect_name TEXT NOT NULL,
  insect_name_key TEXT NOT NULL,
  behaviour TEXT NOT NULL,
  weather TEXT NOT NULL,
  memo TEXT NOT NULL,
  memo_key TEXT NOT NULL,
  observer_name TEXT NOT NULL,
  observer_name_key TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- updated_at of the archive record that this row copies; NULL when it was created or edited on this device.
  imported_version TEXT,
  -- 1 when the record was edited, here or elsewhere, after an import.
  is_corrected INTEGER NOT NULL DEFAULT 0,
  CHECK ((latitude IS NULL) = (longitude IS NULL))
) STRICT;
CREATE INDEX observations_by_time ON observations (survey_id, observed_at_epoch_ms);
CREATE INDEX observations_by_date ON observations (survey_id, substr(observed_at, 1, 10));
CREATE INDEX observations_by_flower ON observations (survey_id, flower_name_key, observed_at_epoch_ms DESC);
CREATE INDEX incomplete_observations ON observations (survey_id, observed_at_epoch_ms)
  WHERE flower_name_key = '' OR insect_name_key = '';
-- These three cover the name and network queries, which then read no table row.
CREATE INDEX observations_by_flower_name ON observations (survey_id, flower_name_key, flower_name, updated_at);
CREATE INDEX observations_by_insect_name
  ON observations (survey_id, insect_name_key, insect_name, flower_name_key, insect_group_key, updated_at);
CREATE INDEX observations_by_group
  ON observations (survey_id, insect_group_key, insect_group, flower_name_key, updated_at);

CREATE TABLE classifier_labels (
  key TEXT PRIMARY KEY,
  display_name TEXT NOT NULL
) STRICT;

CREATE TABLE suggestions (
  observation_id TEXT NOT NULL REFERENCES observations (id) ON DELETE CASCADE,
  rank INTEGER NOT NULL CHECK (rank BETWEEN 1 AND 3),
  label TEXT NOT NULL REFERENCES classifier_labels (key),
  confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
  model_version TEXT NOT NULL,
  PRIMARY KEY (observation_id, rank)
) STRICT, WITHOUT ROWID;

-- Unsaved editor state. A new record's draft owns photo_path; the draft of an edit has observation_id instead.
CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  survey_id TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
  observation_id TEXT REFERENCES observations (id) ON DELETE CASCADE,
  photo_path TEXT,
  content_json TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX drafts_by_observation ON drafts (observation_id);

-- At most one row: the photo picker that is open, for Android's result after a process kill.
CREATE TABLE pending_picks (
  survey_id TEXT PRIMARY KEY REFERENCES surveys (id) ON DELETE CASCADE,
  content_json TEXT NOT NULL
) STRICT;

-- Ids of records deleted on this device, which a merge skips.
CREATE TABLE deleted_observations (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- The only photos (with their thumbnails) that the app may delete.
CREATE TABLE pending_file_deletions (photo_path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value_json TEXT NOT NULL
) STRICT;
`;

/** Element n upgrades the schema from version n to n + 1. Never edit a released element; append one. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
