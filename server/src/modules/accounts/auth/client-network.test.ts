import { expect, it } from 'vitest';
import { getClientNetwork } from './client-network.ts';

it.each([
  { ip: '192.0.2.7', expected: '192.0.2.7' },
  { ip: '::ffff:192.0.2.7', expected: '192.0.2.7' },
  { ip: '2001:db8:1:2:3:4:5:6', expected: '2001:db8:1:2::' },
  { ip: '2001:DB8:1:2::9', expected: '2001:db8:1:2::' },
  { ip: 'fe80::1%eth0', expected: 'fe80::' },
  { ip: 'unknown', expected: 'unknown' },
  { ip: undefined, expected: '' },
])('returns $expected for ip=$ip', ({ ip, expected }) => {
  expect(getClientNetwork({ ip })).toBe(expected);
});
