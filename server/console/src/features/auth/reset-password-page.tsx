import { ArrowLeft } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { publicApi, readBody } from '../../api/http.ts';
import { ButtonLink } from '../../ui/button-link.tsx';
import { AuthFrame } from './auth-frame.tsx';
import { EnterCodeForm } from './enter-code-form.tsx';
import { RequestCodeForm } from './request-code-form.tsx';

export default function ResetPasswordPage(): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string>();

  async function requestCode(email: string): Promise<void> {
    await readBody(publicApi.POST('/auth/password-reset-request', { body: { email } }));
    setRecipientEmail(email);
  }

  return (
    <AuthFrame>
      {recipientEmail ? (
        <EnterCodeForm email={recipientEmail} onRequestCode={requestCode} />
      ) : (
        <RequestCodeForm onRequestCode={requestCode} />
      )}
      <ButtonLink to="/" variant="plain" icon={ArrowLeft}>
        Back to sign in
      </ButtonLink>
    </AuthFrame>
  );
}
