import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatCount } from '../../lib/format.ts';
import { ROLE_LABELS } from '../../lib/labels.ts';
import { ButtonLink } from '../../ui/button-link.tsx';
import { Button } from '../../ui/button.tsx';
import { Callout } from '../../ui/callout.tsx';
import { Card } from '../../ui/card.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { NavigationGuard } from '../../ui/dialogs/navigation-guard.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PersonSummary } from '../../ui/person-summary.tsx';
import { Table, type Column } from '../../ui/table.tsx';
import { PasswordPrintout } from '../users/password-printout.tsx';

type Account = Schemas['UserWithPassword'];

const PRIMARY_COLUMN: Column<Account> = { header: 'Name', renderCell: ({ user }) => <PersonSummary person={user} /> };

const DETAIL_COLUMNS: Column<Account>[] = [
  { header: 'Role', className: 'w-1/4', renderCell: ({ user }) => ROLE_LABELS[user.role] },
  {
    header: 'Temporary password',
    className: 'w-48',
    renderCell: ({ temporaryPassword }) => (
      <code className="text-t4 font-bold text-text select-all">{temporaryPassword}</code>
    ),
  },
];

export function ResultStep({ accounts }: { accounts: Account[] }): ReactElement {
  return (
    <>
      <PageHeader
        title={`${formatCount(accounts.length, 'account')} created`}
        description="Give each person their temporary password. It works for 7 days."
      >
        <ButtonLink to="/people">Done</ButtonLink>
        <Button variant="brand" icon={Printer} onClick={() => window.print()}>
          Print passwords
        </Button>
      </PageHeader>
      <Callout tone="warning">
        These passwords are shown only once and aren’t emailed. The printout has a slip to cut out for each person.
      </Callout>
      <Card isFlush>
        <Table
          label="Temporary passwords"
          rows={accounts}
          getRowKey={({ user }) => user.id}
          primaryColumn={PRIMARY_COLUMN}
          detailColumns={DETAIL_COLUMNS}
          renderActions={({ user, temporaryPassword }) => (
            <CopyButton label={`Copy the password of ${user.displayName}`} text={temporaryPassword} />
          )}
        />
      </Card>
      <PasswordPrintout accounts={accounts} />
      <NavigationGuard description="You won’t see these passwords again. Make sure you’ve printed or copied them." />
    </>
  );
}
