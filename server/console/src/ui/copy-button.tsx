import { Check, Copy } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner';
import { IconButton } from './icon-button.tsx';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setIsCopied(true);
    } catch {
      toast.error('Couldn’t copy. Select the text and copy it yourself.');
    }
  }

  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      label={isCopied ? 'Copied' : label}
      onClick={copyText}
      onBlur={() => setIsCopied(false)}
    />
  );
}
