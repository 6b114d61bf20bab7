/** The cards below the workout on Today. */
export function DailyCards() {
  return null;
}
