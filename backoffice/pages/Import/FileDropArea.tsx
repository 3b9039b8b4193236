import { Button, FileButton } from '@mantine/core';
import { FileSpreadsheet, Upload } from 'lucide-react';
import { useState, type DragEvent, type ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import classes from './Import.module.css';

interface FileDropAreaProps {
  file: File | null;
  onChange: (file: File) => void;
}

export function FileDropArea({ file, onChange }: FileDropAreaProps): ReactNode {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function selectFile(selectedFile: File | null): void {
    if (selectedFile) onChange(selectedFile);
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(false);
    selectFile(event.dataTransfer.files.item(0));
  }

  return (
    <div
      className={classes.dropArea}
      data-active={isDraggedOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={handleDrop}
    >
      <EmptyState
        icon={file ? FileSpreadsheet : Upload}
        title={file?.name ?? 'Drop a CSV file here'}
        hint={file ? 'Ready to upload.' : 'Separated by commas, semicolons or tabs, up to 2 GB.'}
      >
        <FileButton
          accept=".csv,.tsv,.txt,text/csv"
          onChange={selectFile}
          // Cleared on each click, so that a file can be chosen again after it was corrected.
          inputProps={{ onClick: (event) => (event.currentTarget.value = '') }}
        >
          {(buttonProps) => (
            <Button variant="default" {...buttonProps}>
              {file ? 'Change file' : 'Choose file'}
            </Button>
          )}
        </FileButton>
      </EmptyState>
    </div>
  );
}
