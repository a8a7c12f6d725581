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

export function formatDate(date: Date, dateStyle: DateStyle): string {
  const day = padToTwoDigits(date.getDate());
  const month = padToTwoDigits(date.getMonth() + 1);
  const year = date.getFullYear();
  return dateStyle === 'us' ? `${month}/${day}/${year}` : `${day}.${month}.${year}`;
}
