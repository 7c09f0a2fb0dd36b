import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Form } from 'react-admin';

interface FormDialogButtonProps<Values> {
  /** The button's text and the dialog's title. */
  label: string;
  submitLabel: string;
  isPending: boolean;
  onSubmit: (values: Values, closeDialog: () => void) => void;
  /** The inputs. Their initial values are the fields of the surrounding record. */
  children: ReactNode;
}

export function FormDialogButton<Values>({
  label,
  submitLabel,
  isPending,
  onSubmit,
  children,
}: FormDialogButtonProps<Values>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Button variant="outlined" size="small" onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} fullWidth maxWidth="xs" onClose={closeDialog}>
        <DialogTitle>{label}</DialogTitle>
        <Form onSubmit={(values: object) => onSubmit(values as Values, closeDialog)}>
          <DialogContent sx={{ pt: 0 }}>{children}</DialogContent>
          <DialogActions>
            <Button onClick={closeDialog}>Cancel</Button>
            <Button type="submit" variant="contained" loading={isPending}>
              {submitLabel}
            </Button>
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}
