import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../api/error-messages.ts';
import { Button } from '../button.tsx';
import { Callout } from '../callout.tsx';
import { DialogFooter } from './dialog-footer.tsx';
import { Dialog } from './dialog.tsx';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts. The dialog is locked while it is pending, and shows its error. */
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, description, confirmLabel, cancelLabel = 'Cancel', mutation, onConfirm, onCancel } = props;
  const isPending = mutation?.isPending;

  return (
    <Dialog isConfirmation title={title} description={description} onDismiss={isPending ? undefined : onCancel}>
      {props.children}
      <DialogFooter error={mutation?.error && <Callout tone="critical">{getErrorMessage(mutation.error)}</Callout>}>
        <Button disabled={isPending} onClick={onCancel}>
          {cancelLabel}
        </Button>
        <Button variant={props.isDestructive ? 'critical' : 'brand'} isPending={isPending} onClick={() => onConfirm()}>
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
