import { ApiError, type Bout } from '@combat/contract';
import { postBoutResult } from '@combat/contract/admin';
import {
  formatBoutResult,
  isWinningMethod,
  RESULT_METHOD_LABELS,
  RESULT_METHODS,
} from '@combat/domain';
import { Alert, Button, Stack, TextField, type TextFieldProps, Typography } from '@mui/material';
import { isEqual } from 'es-toolkit';
import { type ReactNode, type SyntheticEvent, useState } from 'react';

import { useApiMutation } from '../../api/queries';
import { getSavedResult, type ResultValues, toResultInput, toResultValues } from './result-values';

interface ResultFormProps {
  bout: Bout;
  onChange: () => void;
  /** Called after the result is saved, and on Cancel. */
  onClose: () => void;
}

/** The selects are native, so that typing an option's first letter chooses it. */
export function ResultForm({ bout, onChange, onClose }: ResultFormProps): ReactNode {
  const [values, setValues] = useState(() => toResultValues(bout));
  const posting = useApiMutation(postBoutResult);
  const refusal = posting.error instanceof ApiError ? posting.error : undefined;
  const fieldErrors = refusal?.fields;
  // The page polls `bout`, so a colleague's result can arrive while the form is open.
  const savedResult = getSavedResult(bout);
  const [initialResult] = useState(savedResult);
  const isOutdated = !isEqual(savedResult, initialResult);
  const canReplace = isOutdated && refusal?.code === 'edit_conflict';

  function getFieldProps(name: keyof ResultValues, widthRem: number): TextFieldProps {
    return {
      value: values[name],
      onChange: ({ target }) => setValues({ ...values, [name]: target.value }),
      error: fieldErrors?.[name] !== undefined,
      helperText: fieldErrors?.[name],
      slotProps: { select: { native: true }, inputLabel: { shrink: true } },
      sx: { flex: `${widthRem} 1 ${widthRem}rem` },
    };
  }

  function submitResult(submission: SyntheticEvent): void {
    submission.preventDefault();
    const expectedResult = canReplace ? savedResult : initialResult;
    posting.mutate(
      { params: { id: bout.id }, body: { ...toResultInput(values, bout), expectedResult } },
      { onSuccess: onClose },
    );
  }

  return (
    <Stack
      component="form"
      aria-label="Result"
      onChange={onChange}
      onSubmit={submitResult}
      sx={{ gap: 1, pb: 1 }}
    >
      {canReplace && (
        <Alert severity="warning">
          {bout.result
            ? `Someone else saved “${formatBoutResult(bout.result, [bout.redFighter, bout.blueFighter])}” first.`
            : 'Someone else removed the result.'}{' '}
          Check with them before you replace it.
        </Alert>
      )}
      <Stack direction="row" sx={{ flexWrap: 'wrap', columnGap: 1 }}>
        <TextField select autoFocus required label="Winner" {...getFieldProps('outcome', 11)}>
          <option value="" />
          <option value="red">Red: {bout.redFighter.name}</option>
          <option value="blue">Blue: {bout.blueFighter?.name}</option>
          <option value="draw">{RESULT_METHOD_LABELS.draw}</option>
          <option value="no_contest">{RESULT_METHOD_LABELS.no_contest}</option>
        </TextField>
        <TextField
          select
          label="Method"
          disabled={values.outcome === 'draw' || values.outcome === 'no_contest'}
          {...getFieldProps('method', 8)}
        >
          <option value="" />
          {RESULT_METHODS.filter(isWinningMethod).map((method) => (
            <option key={method} value={method}>
              {RESULT_METHOD_LABELS[method]}
            </option>
          ))}
        </TextField>
        <TextField label="Round" type="number" {...getFieldProps('round', 4.5)} />
        <TextField label="Time" {...getFieldProps('time', 4.5)} />
        <TextField label="Detail" {...getFieldProps('methodDetail', 8)} />
      </Stack>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
        <Button type="submit" variant="contained" loading={posting.isPending}>
          {canReplace ? 'Replace result' : 'Post result'}
        </Button>
        {bout.status !== 'live' && <Button onClick={onClose}>Cancel</Button>}
        <Typography
          variant="caption"
          color="textSecondary"
          sx={{ '@media (pointer: coarse)': { display: 'none' } }}
        >
          Keys: R, Tab, S, Tab, 2, Tab, 341, Enter is red by submission at 3:41 of round 2.
        </Typography>
      </Stack>
    </Stack>
  );
}
