import { formatDate, formatTime } from '../../features/displays/clockFormats';
import { useSetting } from '../../services/useSetting';

/** Returns the date and time in the user's formats. */
export function useTimestampText(timestampMs: number): string {
  const [dateStyle] = useSetting('dateStyle');
  const [clockFormat] = useSetting('clockFormat');
  const date = new Date(timestampMs);
  return `${formatDate(date, dateStyle)}, ${formatTime(date, clockFormat)}`;
}
