/** Migration n is at index n - 1 and brings the database to user_version n. A released migration never changes. */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE surface_assignments (
      id TEXT PRIMARY KEY NOT NULL,
      surface TEXT NOT NULL,
      design_id TEXT NOT NULL,
      show_seconds INTEGER NOT NULL,
      hour24 INTEGER NOT NULL,
      show_events INTEGER NOT NULL,
      goal_id TEXT,
      bin_schedule_id TEXT,
      city_id TEXT,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE goals (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL,
      target_at TEXT NOT NULL,
      repeat TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE bin_schedules (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      reminder_time TEXT,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE bins (
      id TEXT PRIMARY KEY NOT NULL,
      schedule_id TEXT NOT NULL,
      label TEXT NOT NULL,
      colour TEXT NOT NULL,
      weekday INTEGER NOT NULL,
      every_weeks INTEGER NOT NULL,
      first_date TEXT NOT NULL,
      position INTEGER NOT NULL
    )`,
    `CREATE TABLE world_times (
      id TEXT PRIMARY KEY NOT NULL,
      tz TEXT NOT NULL,
      label TEXT NOT NULL,
      position INTEGER NOT NULL
    )`,
    `CREATE TABLE desk_settings (
      id TEXT PRIMARY KEY NOT NULL,
      dim_level REAL NOT NULL,
      red_mode INTEGER NOT NULL,
      night_start TEXT NOT NULL,
      night_end TEXT NOT NULL,
      auto_night INTEGER NOT NULL,
      auto_red_mode INTEGER NOT NULL
    )`,
    `CREATE TABLE pomodoro_prefs (
      id TEXT PRIMARY KEY NOT NULL,
      focus_min INTEGER NOT NULL,
      short_break_min INTEGER NOT NULL,
      long_break_min INTEGER NOT NULL,
      rounds_before_long INTEGER NOT NULL
    )`,
    `CREATE TABLE timer_sessions (
      id TEXT PRIMARY KEY NOT NULL,
      kind TEXT NOT NULL,
      state TEXT NOT NULL,
      started_at TEXT,
      started_monotonic_ms REAL,
      boot_id TEXT,
      accumulated_ms INTEGER NOT NULL,
      duration_ms INTEGER,
      phase TEXT,
      round INTEGER NOT NULL,
      laps TEXT NOT NULL
    )`,
    `CREATE TABLE entitlement (
      id TEXT PRIMARY KEY NOT NULL,
      pro INTEGER NOT NULL,
      transaction_id TEXT,
      verified_at TEXT,
      not_owned_since TEXT
    )`,
  ],
];
