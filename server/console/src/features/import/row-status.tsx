import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { LIMITS } from '../../api/limits.generated.ts';
import type { Schemas } from '../../api/types.ts';
import { formatNumber } from '../../lib/format.ts';
import { Badge } from '../../ui/badge.tsx';

const FORMATTER_BY_CODE: Record<Schemas['UserImportErrorCode'], (value: string) => string> = {
  quote_invalid: () => 'A quotation mark is misplaced or isn’t closed.',
  cell_without_header: (value) => `“${value}” is in a column without a heading.`,
  name_missing: () => 'The name is missing.',
  name_too_long: () => `The name is longer than ${LIMITS.createUser.displayName.maxLength} characters.`,
  email_missing: () => 'The email is missing.',
  email_invalid: (value) => `“${value}” isn’t an email address.`,
  email_duplicate: () => 'An earlier row has the same email.',
  email_taken: () => 'An account already uses this email.',
  role_invalid: (value) => `“${value}” isn’t a role. Use Reporter, Manager or Administrator.`,
  language_invalid: (value) => `“${value}” isn’t available. Use English or Spanish.`,
  listing_not_found: (value) => `No listing is named “${value}”.`,
  too_many_listings: () =>
    `More than ${formatNumber(LIMITS.createUser.listingIds.maxItems)} listings. Name fewer, or use “All”.`,
};

export function RowStatus({ errors }: { errors: Schemas['UserImportError'][] }): ReactElement {
  if (errors.length === 0) return <Badge tone="positive">Ready</Badge>;

  return (
    <ul className="grid gap-1 text-t3 text-critical">
      {errors.map(({ code, value }, index) => (
        <li key={index} className="flex gap-1.5">
          <CircleAlert className="mt-0.5 size-3.5 shrink-0" />
          {FORMATTER_BY_CODE[code](value)}
        </li>
      ))}
    </ul>
  );
}
