import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/design';
import type { Schemas } from '@/lib/api';

import { ShareReportOptions } from './share-report-options';

export function ShareReportButton({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Share} label={t('reports.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('reports.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ShareReportOptions inspection={inspection} />
      </Sheet>
    </>
  );
}
