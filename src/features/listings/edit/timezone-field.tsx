import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, Sheet, Stack, Text } from '@/design';

import { TimezoneList } from './timezone-list';
import { getTimezoneCity } from './timezones';

interface TimezoneFieldProps {
  value: string;
  onChange: (timezoneId: string) => void;
}

export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimezone(timezoneId: string): void {
    onChange(timezoneId);
    setIsOpen(false);
  }

  return (
    <Stack gap="sm">
      <PickerField
        label={t('listings.timezone.label')}
        value={getTimezoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      <Text variant="caption" color="muted">
        {t('listings.timezone.hint')}
      </Text>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('listings.timezone.label')} isScrollable={false}>
        <TimezoneList value={value} onSelect={selectTimezone} />
      </Sheet>
    </Stack>
  );
}
