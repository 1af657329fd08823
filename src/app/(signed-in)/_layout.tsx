import type { ReactElement } from 'react';
import { SignedInProviders } from '@/features/navigation/signed-in-providers';
import { SignedInStack } from '@/features/navigation/signed-in-stack';

// A deep link opens its screen above the tabs, so that it has somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return (
    <SignedInProviders>
      <SignedInStack />
    </SignedInProviders>
  );
}
