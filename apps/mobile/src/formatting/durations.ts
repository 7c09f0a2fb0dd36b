import { formatCount } from '@combat/domain';

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const totalSec = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

/** "4:05" or "1:04:05" */
export function formatClockDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "9 min left" or "1 h 20 min left" */
export function formatTimeLeft(durationSec: number): string {
  const { hours, minutes } = splitDuration(Math.ceil(durationSec / 60) * 60);
  return hours > 0 ? `${hours} h ${minutes} min left` : `${minutes} min left`;
}

/** "3 days 4 h", and a running clock on the last day. */
export function formatCountdown(durationSec: number): string {
  const { hours } = splitDuration(durationSec);
  return hours >= 24
    ? `${formatCount(Math.floor(hours / 24), 'day')} ${hours % 24} h`
    : formatClockDuration(durationSec);
}
