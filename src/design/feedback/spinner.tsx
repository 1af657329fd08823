import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/use-theme';

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('design.loading')} color={colors[color]} />;
}
