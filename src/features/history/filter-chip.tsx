import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/design';

interface FilterChipProps {
  label: string;
  /** The text of the applied value, if any. */
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({ label, value, onOpen, onClear }: FilterChipProps): ReactElement {
  const { t } = useTranslation();

  if (value === undefined) return <Chip label={label} trailingIcon={ChevronDown} onPress={onOpen} />;
  return (
    <Chip
      isSelected
      label={value}
      accessibilityLabel={t('history.removeFilter', { value })}
      trailingIcon={X}
      onPress={onClear}
    />
  );
}
