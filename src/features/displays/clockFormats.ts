import type { ClockFormat, DateStyle } from '../settings/Settings';

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTime(date: Date, clockFormat: ClockFormat): string {
  const hours = date.getHours();
  const minutes = padToTwoDigits(date.getMinutes());
  if (clockFormat === '24') {
    return `${padToTwoDigits(hours)}:${minutes}`;
  }
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Returns, for example, `01/08` or `08.01.`. */
export function formatDayAndMonth(date: Date, dateStyle: DateStyle): string {
  const day = padToTwoDigits(date.getDate());
  const month = padToTwoDigits(date.getMonth() + 1);
  return dateStyle === 'us' ? `${month}/${day}` : `${day}.${month}.`;
}

export function formatDate(date: Date, dateStyle: DateStyle): string {
  const dayAndMonth = formatDayAndMonth(date, dateStyle);
  const year = date.getFullYear();
  return dateStyle === 'us' ? `${dayAndMonth}/${year}` : `${dayAndMonth}${year}`;
}
