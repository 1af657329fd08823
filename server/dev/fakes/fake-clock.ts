import type { Clock } from '../../src/clock.ts';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  setTime(time: Date): void;
}

/** Runs at the speed of the system clock, with an adjustable offset. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
