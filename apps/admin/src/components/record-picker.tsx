import type { ReactNode } from 'react';
import {
  AutocompleteArrayInput,
  AutocompleteInput,
  type AutocompleteInputProps,
  ReferenceArrayInput,
  ReferenceInput,
  type SortPayload,
} from 'react-admin';

interface RecordPickerProps<Value> extends Pick<
  AutocompleteInputProps,
  'validate' | 'helperText' | 'readOnly' | 'optionText' | 'sx'
> {
  source: string;
  label: string;
  /** The resource that is searched. */
  reference: string;
  sort?: SortPayload;
  filter?: object;
  onChange?: (value: Value) => void;
  /** For use as a list filter. */
  alwaysOn?: boolean;
}

const NAME_SORT: SortPayload = { field: 'name', order: 'ASC' };

/** Picks the id of one record, by searching on the server. */
export function RecordPicker({
  source,
  reference,
  sort = NAME_SORT,
  filter,
  ...props
}: RecordPickerProps<string>): ReactNode {
  return (
    <ReferenceInput source={source} reference={reference} sort={sort} filter={filter}>
      <AutocompleteInput {...props} />
    </ReferenceInput>
  );
}

/** Picks an array of ids. */
export function RecordArrayPicker({
  source,
  reference,
  sort = NAME_SORT,
  filter,
  ...props
}: RecordPickerProps<string[]>): ReactNode {
  return (
    <ReferenceArrayInput source={source} reference={reference} sort={sort} filter={filter}>
      <AutocompleteArrayInput {...props} />
    </ReferenceArrayInput>
  );
}
