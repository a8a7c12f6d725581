import { formatDate, formatTime } from '../../features/displays/clockFormats';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

/** Returns the date and time in the user's formats. */
export function useTimestampText(timestampMs: number): string {
  const [dateStyle] = useSetting('dateStyle');
  const [clockFormat] = useSetting('clockFormat');
  const date = useServices().platform.deviceInfo.getLocalDate(timestampMs);
  return `${formatDate(date, dateStyle)}, ${formatTime(date, clockFormat)}`;
}
