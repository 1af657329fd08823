import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Toaster } from 'sonner';
import { TONE_CLASSES } from './tones.ts';

export function ToastRegion(): ReactElement {
  return (
    <Toaster
      position="top-right"
      offset={{ top: 5 }}
      icons={{ success: <CircleCheck className="size-4" />, error: <CircleAlert className="size-4" /> }}
      toastOptions={{
        unstyled: true,
        classNames: {
          toast: 'flex w-full items-center gap-2.5 rounded-r3 px-4 py-3.5 font-sans font-medium shadow-medium',
          success: TONE_CLASSES.positive,
          error: TONE_CLASSES.critical,
        },
      }}
    />
  );
}
