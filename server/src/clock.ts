export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Device time minus server time. */
export function getClockOffsetMs(clock: Clock, deviceTime: Date): number {
  return deviceTime.getTime() - clock.now().getTime();
}
