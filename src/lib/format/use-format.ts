import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services';
import { CurrentTimeContext } from './current-time-provider';
import { createFormatter, type Formatter } from './formatter';

export function useFormat(): Formatter {
  const { t, i18n } = useTranslation();
  const { deviceLocale } = useServices();
  const now = use(CurrentTimeContext);

  return createFormatter({ t, locale: i18n.language, deviceTimezone: deviceLocale.getTimezone(), now });
}
