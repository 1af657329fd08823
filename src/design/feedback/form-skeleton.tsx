import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../layout/stack';
import { CONTROL_HEIGHT, radius } from '../theme/metrics';
import { Skeleton } from './skeleton';

const LABEL_WIDTHS = [72, 160, 104];

export function FormSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="xxl" accessible role="progressbar" aria-label={t('design.loading')}>
      {LABEL_WIDTHS.map((width) => (
        <Stack key={width}>
          <Skeleton width={width} />
          <Skeleton height={CONTROL_HEIGHT} cornerRadius={radius.md} />
        </Stack>
      ))}
    </Stack>
  );
}
