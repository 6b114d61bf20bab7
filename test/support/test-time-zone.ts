function findNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return hoursBehindUtc === 0 ? 'UTC' : `Etc/GMT${hoursBehindUtc > 0 ? '+' : ''}${hoursBehindUtc}`;
}

/**
 * Gives this process and its children the zone in which the run started just after noon, so that no test meets midnight
 * or the machine's zone. Returns the zone's name.
 */
export function applyTestTimeZone(): string {
  process.env.TEST_TIME_ZONE ??= findNoonTimeZone();
  return (process.env.TZ = process.env.TEST_TIME_ZONE);
}
