import { t } from '@/lib/i18n';

/** Never returns less than 1. */
export function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

export function formatDurationLabel(durationS: number): string {
  const totalMinutes = roundToMinutes(durationS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursAndMinutes', { hours, minutes });
}

export function formatClockTime(time: Date): string {
  return time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatCalendarDate(time: Date): string {
  return time.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}
