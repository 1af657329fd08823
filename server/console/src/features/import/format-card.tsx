import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { downloadFile } from '../../lib/download-file.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';

const COLUMNS = [
  { header: 'Name', isRequired: true, description: 'The full name. “First name” and “Last name” columns work too.' },
  { header: 'Email', isRequired: true, description: 'What they sign in with. Each person needs their own.' },
  { header: 'Role', description: 'Reporter, Manager or Administrator. Blank means Reporter.' },
  { header: 'Listings', description: '“All”, or listing names separated by semicolons. Blank means none.' },
  { header: 'Language', description: 'English or Spanish. Blank means English.' },
];

/** With it, Excel opens the file as UTF-8 and saves it that way again. */
const BYTE_ORDER_MARK = '\uFEFF';

function downloadTemplate(): void {
  const headerLine = COLUMNS.map(({ header }) => header).join(',');
  downloadFile('roomtrue-people.csv', new Blob([BYTE_ORDER_MARK, headerLine, '\r\n'], { type: 'text/csv' }));
}

export function FormatCard(): ReactElement {
  return (
    <Card
      isFlush
      title="Columns"
      description="One row of headings, then one row for each person. Save it as CSV UTF-8."
      actions={
        <Button icon={Download} onClick={downloadTemplate}>
          Download template
        </Button>
      }
    >
      <dl>
        {COLUMNS.map(({ header, isRequired, description }) => (
          <div
            key={header}
            className="grid min-h-13 items-center gap-1 border-t border-divider px-5 py-3 @xl:grid-cols-[12rem_1fr]"
          >
            <dt className="flex items-center gap-2 font-medium">
              {header}
              {isRequired && <Badge tone="neutral">Required</Badge>}
            </dt>
            <dd className="text-muted">{description}</dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}
