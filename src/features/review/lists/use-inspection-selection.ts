import { router } from 'expo-router';
import { useState } from 'react';

import { useLayout } from '@/design';

export interface InspectionSelection {
  selectedId: string | undefined;
  /** Fills the second pane on a tablet, and navigates on a phone. */
  selectInspection: (inspectionId: string | undefined) => void;
}

export function useInspectionSelection(): InspectionSelection {
  const { isTablet } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();

  if (isTablet) return { selectedId, selectInspection: setSelectedId };
  return {
    selectedId: undefined,
    selectInspection(inspectionId) {
      if (inspectionId) router.navigate(`/inspections/${inspectionId}`);
    },
  };
}
