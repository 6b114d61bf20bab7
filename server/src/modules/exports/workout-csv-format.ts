/** The columns of Ironweek's CSV, in order. The importer reads them by these names. */
export const WORKOUT_CSV_HEADERS = {
  date: 'Date',
  sessionName: 'Workout Name',
  exerciseOrder: 'Exercise Order',
  exerciseName: 'Exercise Name',
  setOrder: 'Set Order',
  setType: 'Set Type',
  weight: 'Weight (kg)',
  reps: 'Reps',
  seconds: 'Seconds',
  distance: 'Distance (m)',
  rpe: 'RPE',
  done: 'Done',
  supersetId: 'Superset ID',
  exerciseNotes: 'Exercise Notes',
  sessionNotes: 'Workout Notes',
  startedAt: 'Started At',
  endedAt: 'Ended At',
  loadType: 'Load Type',
  exerciseId: 'Exercise ID',
  routineId: 'Routine ID',
  sessionId: 'Workout ID',
} as const;

/** Matches text that a spreadsheet would evaluate, after any number of apostrophes, which keeps the escape reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeCell(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
