import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/format';

/** Returns a function that formats a score. It rounds down, so that a photo with a finding never reads "100%". */
export function useMatchLabel(): (score: number | null | undefined) => string | undefined {
  const { t } = useTranslation();
  const format = useFormat();

  return (score) => {
    if (typeof score !== 'number') return undefined;
    return t('review.photo.match', { percent: format.formatPercent(Math.floor(score * 100) / 100) });
  };
}
