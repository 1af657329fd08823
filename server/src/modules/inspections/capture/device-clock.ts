import type { Clock } from '../../../clock.ts';

export function getClockOffsetMs(clock: Clock, deviceTime: Date): number {
  return deviceTime.getTime() - clock.now().getTime();
}

/** Converts `timestamp` from the phone's clock, which now reads `deviceTime`, to the server's. Never in the future. */
export function convertToServerTime(clock: Clock, deviceTime: Date, timestamp: Date): Date {
  const ageMs = Math.max(0, deviceTime.getTime() - timestamp.getTime());
  return new Date(clock.now().getTime() - ageMs);
}
