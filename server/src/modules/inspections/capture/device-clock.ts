import type { Clock } from '../../../clock.ts';

/**
 * Converts `timestamp` from the phone's clock, which now reads `deviceTime`, to the server's. The result lies between
 * the Unix epoch and the current time.
 */
export function convertToServerTime(clock: Clock, deviceTime: Date, timestamp: Date): Date {
  const ageMs = Math.max(0, deviceTime.getTime() - timestamp.getTime());
  return new Date(Math.max(0, clock.now().getTime() - ageMs));
}
