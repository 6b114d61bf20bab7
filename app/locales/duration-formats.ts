import { i18n } from './i18n';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1:24` or `1:02:05` */
export function formatTimer(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `45 s`, `52 min` or `1 h 5 min` */
export function formatDuration(durationSec: number): string {
  const seconds = Math.max(0, Math.round(durationSec));
  if (seconds < 60) return i18n.t('common.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  return minutes === 0
    ? i18n.t('common.duration.hours', { hours })
    : i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}
