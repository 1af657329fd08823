export { CurrentTimeContext, CurrentTimeProvider } from './current-time-provider';
export type { Formatter } from './formatter';
export { getLocalDate } from './local-date';
export { useFormat } from './use-format';
