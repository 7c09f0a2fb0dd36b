import type { ImportOptions, InvalidImportRow } from '@combat/contract/admin';
import {
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  ListItemButton,
  ListItemText,
} from '@mui/material';
import { type ReactNode, useState } from 'react';

interface FighterChoiceProps {
  line: number;
  sharedName: NonNullable<InvalidImportRow['sharedName']>;
  onChoose: (choice: ImportOptions['fighterChoices'][number]) => void;
}

/** Lets staff say which of several fighters a shared name means. */
export function FighterChoice({
  line,
  sharedName: { name, candidates },
  onChoose,
}: FighterChoiceProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [appliesToAllRows, setAppliesToAllRows] = useState(false);

  function chooseFighter(fighterId: string): void {
    setIsOpen(false);
    onChoose({ name, fighterId, line: appliesToAllRows ? null : line });
  }

  return (
    <>
      <Button
        size="small"
        variant="outlined"
        sx={{ flexShrink: 0 }}
        onClick={() => setIsOpen(true)}
      >
        Choose fighter
      </Button>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} fullWidth>
        <DialogTitle>
          Which {name} is on line {line}?
        </DialogTitle>
        <DialogContent>
          <FormControlLabel
            label="Use my choice for every row with this name"
            control={
              <Checkbox
                checked={appliesToAllRows}
                onChange={(_event, isChecked) => setAppliesToAllRows(isChecked)}
              />
            }
          />
          {candidates.map(({ id, externalId, description }) => (
            <ListItemButton
              key={id}
              sx={{ mt: 1, border: 1, borderColor: 'divider', borderRadius: 1 }}
              onClick={() => chooseFighter(id)}
            >
              <ListItemText
                primary={description}
                secondary={externalId ?? id}
                sx={{ overflowWrap: 'anywhere' }}
              />
            </ListItemButton>
          ))}
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Cancel</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
