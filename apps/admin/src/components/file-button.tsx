import { Button, type ButtonProps } from '@mui/material';
import { Upload } from 'lucide-react';
import { type ReactNode, useRef } from 'react';

interface FileButtonProps extends ButtonProps {
  label: string;
  accept: string;
  multiple?: boolean;
  onFiles: (files: [File, ...File[]]) => void;
}

export function FileButton({
  label,
  accept,
  multiple,
  onFiles,
  ...props
}: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<Upload size={16} />}
        {...props}
        onClick={() => inputRef.current?.click()}
      >
        {label}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        aria-label={label}
        accept={accept}
        multiple={multiple}
        onChange={({ target }) => {
          const [firstFile, ...otherFiles] = target.files ?? [];
          if (firstFile) onFiles([firstFile, ...otherFiles]);
          // Choosing the same file again must also fire a change event.
          target.value = '';
        }}
      />
    </>
  );
}
