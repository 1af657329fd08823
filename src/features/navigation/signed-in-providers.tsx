import type { PropsWithChildren, ReactElement } from 'react';
import { CurrentUserProvider } from '@/lib/session';
import { SubscriptionProvider } from '@/lib/subscription';
import { UploadQueueProvider } from '@/lib/upload-queue';

export function SignedInProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <CurrentUserProvider>
      <SubscriptionProvider>
        <UploadQueueProvider>{children}</UploadQueueProvider>
      </SubscriptionProvider>
    </CurrentUserProvider>
  );
}
