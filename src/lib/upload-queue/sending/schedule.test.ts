import { getBackoffMs } from './schedule';

afterEach(() => jest.restoreAllMocks());

it('doubles the backoff up to one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([1, 2, 3, 7, 5_000].map(getBackoffMs)).toEqual([1_000, 2_000, 4_000, 60_000, 60_000]);
});

it('shortens the backoff by at most half through jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffMs(3)).toBe(2_000);
});
