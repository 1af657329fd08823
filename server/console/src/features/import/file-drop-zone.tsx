import { clsx } from 'clsx';
import { FileSpreadsheet } from 'lucide-react';
import { useRef, useState, type ChangeEvent, type DragEvent, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';

interface FileDropZoneProps {
  isPending: boolean;
  onSelect(file: File): void;
}

export function FileDropZone({ isPending, onSelect }: FileDropZoneProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(false);
    const [file] = event.dataTransfer.files;
    if (file) onSelect(file);
  }

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) onSelect(file);
    // Otherwise choosing the same file again, after correcting it, would fire no change event.
    event.target.value = '';
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
      className={clsx(
        'rounded-r4 border border-dashed transition-colors',
        isDragging ? 'border-accent bg-brand-tint' : 'border-field-border bg-inset',
      )}
    >
      <EmptyState
        icon={FileSpreadsheet}
        tone="brand"
        title="Drop a CSV file here"
        description="Up to 500 people. You’ll see a preview before any account is created."
      >
        <Button variant="brand" isPending={isPending} onClick={() => inputRef.current?.click()}>
          Choose file
        </Button>
      </EmptyState>
      <input ref={inputRef} hidden type="file" accept=".csv,.tsv,.txt,text/csv" onChange={handleChange} />
    </div>
  );
}
