import {
  type FileImport,
  IMPORT_KINDS,
  IMPORT_UPLOAD,
  type ImportKind,
} from '@combat/contract/admin';
import {
  Card,
  FormControlLabel,
  ListItemText,
  Radio,
  RadioGroup,
  Stack,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { capitalize } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Title, useRedirect } from 'react-admin';

import { uploadFile } from '../../api/client';
import { ErrorAlert } from '../../components/error-alert';
import { FileButton } from '../../components/file-button';

const KIND_DESCRIPTIONS: Record<ImportKind, string> = {
  fighters: 'A name, and optionally a nickname, weight class, height, reach, stance and record.',
  events: 'A name and a date, and optionally a venue, city and promotion.',
  bouts: 'An event and two fighters, and optionally the result. List the main event first.',
  rankings: 'A weight class, a fighter and a rank, and optionally a date. Rank 0 is the champion.',
  venues: 'Bars that show events: a name, an address, a latitude and a longitude.',
  locations: 'A city or postcode file from GeoNames, unzipped and unchanged.',
};

const { path, maxMegabytes, maxRowCount } = IMPORT_UPLOAD;

async function uploadImport(kind: ImportKind, file: File): Promise<FileImport> {
  if (file.size > maxMegabytes * 1024 ** 2)
    throw new Error(`The limit is ${maxMegabytes} MB. Split the file.`);
  return uploadFile(`${path}?${new URLSearchParams({ kind, fileName: file.name })}`, file);
}

export function UploadPage(): ReactNode {
  const redirect = useRedirect();
  const [kind, setKind] = useState<ImportKind>('fighters');
  const upload = useMutation({
    mutationFn: (file: File) => uploadImport(kind, file),
    onSuccess: ({ id }) => redirect('edit', 'imports', id),
  });

  return (
    <Card sx={{ mt: 2, p: 2, maxWidth: '54rem' }}>
      <Title title="Import" />
      <Stack sx={{ gap: 2, alignItems: 'flex-start' }}>
        <Typography id="import-kind" variant="h6" component="h2">
          What does the file contain?
        </Typography>
        <RadioGroup
          aria-labelledby="import-kind"
          value={kind}
          onChange={(_event, value) => setKind(value as ImportKind)}
        >
          {IMPORT_KINDS.map((value) => (
            <FormControlLabel
              key={value}
              value={value}
              control={<Radio />}
              disableTypography
              label={
                <ListItemText primary={capitalize(value)} secondary={KIND_DESCRIPTIONS[value]} />
              }
            />
          ))}
        </RadioGroup>
        <FileButton
          label="Choose file"
          variant="contained"
          accept=".csv,.tsv,.txt,.xlsx"
          loading={upload.isPending}
          onFiles={([file]) => upload.mutate(file)}
        />
        <ErrorAlert error={upload.error} />
        <Typography variant="body2" color="textSecondary">
          CSV (UTF-8) or xlsx with a header row, up to {maxMegabytes} MB and{' '}
          {maxRowCount.toLocaleString('en-US')} rows. You see a preview before anything is saved.
          For a whole history, import fighters, then events, then bouts.
        </Typography>
      </Stack>
    </Card>
  );
}
