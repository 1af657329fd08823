import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from './confirm-discard';

/** Asks for confirmation before the current route is removed while `isDirty`. `allowLeave` disables the guard. */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const { t } = useTranslation();
  // The route's own dispatch would set `source` to its key, which makes a parent stack ignore a REPLACE action.
  const navigation = useNavigationContainerRef();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const confirmation = isLeaveAllowed.current ? Promise.resolve(true) : confirmDiscard(t);
    void confirmation.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function allowLeave(): void {
    isLeaveAllowed.current = true;
  }

  return { allowLeave };
}
