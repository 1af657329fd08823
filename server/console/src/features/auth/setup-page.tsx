import { useQuery } from '@tanstack/react-query';
import { Link2Off } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { getErrorCode } from '../../api/errors.ts';
import { publicApi, readBody } from '../../api/http.ts';
import { ButtonLink } from '../../ui/button-link.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PageSpinner } from '../../ui/page-spinner.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { AuthFrame } from './auth-frame.tsx';
import { SetupForm } from './setup-form.tsx';

async function isSetupTokenValid(setupToken: string): Promise<boolean> {
  try {
    await readBody(publicApi.POST('/setup-link/verification', { body: { setupToken } }));
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'setup_link_invalid') return false;
    throw error;
  }
}

export default function SetupPage(): ReactElement {
  // The token is in the fragment, which a browser sends to no server and no proxy log.
  const setupToken = new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
  const validityQuery = useQuery({
    queryKey: ['verifySetupLink', setupToken],
    queryFn: () => isSetupTokenValid(setupToken),
    staleTime: Infinity,
  });

  return (
    <AuthFrame>
      <QueryView query={validityQuery} skeleton={<PageSpinner />}>
        {(isValid) =>
          isValid ? (
            <SetupForm setupToken={setupToken} />
          ) : (
            <>
              <IconTile icon={Link2Off} tone="warning" />
              <PageHeader
                title="This link no longer works"
                description="A set-up link works once, within 7 days. If you already used it, sign in. Otherwise ask your system administrator for a new one."
              />
              <ButtonLink to="/" variant="brand">
                Go to sign in
              </ButtonLink>
            </>
          )
        }
      </QueryView>
    </AuthFrame>
  );
}
