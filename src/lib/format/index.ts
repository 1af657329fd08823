export { CurrentTimeContext, CurrentTimeProvider } from './current-time-provider';
export { useFormat } from './use-format';
