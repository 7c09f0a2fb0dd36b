import { Button, type ButtonProps } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Confirm } from 'react-admin';

interface ConfirmButtonProps extends ButtonProps {
  /** The button's text, and the dialog's title and confirming button. */
  label: string;
  /** States what the action does. */
  consequence: ReactNode;
  onConfirm: () => void;
}

export function ConfirmButton({
  label,
  consequence,
  onConfirm,
  ...props
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" {...props} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Confirm
        isOpen={isOpen}
        // The second click of a double click arrives while the dialog fades out.
        loading={!isOpen}
        title={`${label}?`}
        content={consequence}
        confirm={label}
        onClose={() => setIsOpen(false)}
        onConfirm={() => {
          setIsOpen(false);
          onConfirm();
        }}
      />
    </>
  );
}
