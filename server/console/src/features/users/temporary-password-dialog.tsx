import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { Button } from '../../ui/button.tsx';
import { Callout } from '../../ui/callout.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { DialogFooter } from '../../ui/dialogs/dialog-footer.tsx';
import { Dialog } from '../../ui/dialogs/dialog.tsx';
import { NavigationGuard } from '../../ui/dialogs/navigation-guard.tsx';
import { PersonSummary } from '../../ui/person-summary.tsx';
import { PasswordPrintout } from './password-printout.tsx';

interface TemporaryPasswordDialogProps {
  title: string;
  account: Schemas['UserWithPassword'];
  onClose(): void;
}

export function TemporaryPasswordDialog({ title, account, onClose }: TemporaryPasswordDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      description="Give them this temporary password. It works for 7 days, and they choose their own when they sign in."
    >
      <div className="grid gap-4 rounded-r3 border border-outline p-4">
        <PersonSummary person={account.user} />
        <div className="flex items-center justify-between rounded-r2 bg-fill py-2 pr-2 pl-4">
          <code className="text-t5 font-bold select-all sm:text-t8">{account.temporaryPassword}</code>
          <CopyButton label="Copy password" text={account.temporaryPassword} />
        </div>
      </div>
      <Callout tone="warning">It’s shown only once and isn’t emailed. Copy or print it now.</Callout>
      <DialogFooter>
        <Button icon={Printer} onClick={() => window.print()}>
          Print
        </Button>
        <Button variant="brand" onClick={onClose}>
          Done
        </Button>
      </DialogFooter>
      <PasswordPrintout accounts={[account]} />
      <NavigationGuard description="You won’t see this password again." />
    </Dialog>
  );
}
