import type { AdminResource } from '@combat/contract/admin';
import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  Create,
  DeleteButton,
  Edit,
  type RaRecord,
  type ResourceProps,
  SimpleForm,
  type SortPayload,
  Toolbar,
  useRecordContext,
} from 'react-admin';

import type { ConsolePage } from '../console-page';
import { RECORD_FORM_PROPS } from './record-form-props';
import { RecordList } from './record-list';
import { RecordSaveButton } from './record-save-button';
import { SessionRenewalDialog } from './session-renewal-dialog';

interface ResourcePageOptions extends Required<Pick<ConsolePage, 'label' | 'recordName' | 'icon'>> {
  resource: Pick<AdminResource, 'name' | 'access'>;
  /** Names a record in titles and pickers. */
  recordRepresentation: ResourceProps['recordRepresentation'];
  sort: SortPayload;
  /** `ListColumn` elements. */
  columns: ReactNode;
  /** The inputs of the create and edit forms. The server's validation errors appear beside them. */
  inputs: ReactNode;
  filters?: ReactElement[];
  defaultValues?: object;
  /** Hides Save and Delete for a record that can no longer change. */
  isReadOnly?: (record: RaRecord) => boolean;
  canDelete?: (record: RaRecord) => boolean;
  /** Shown below the edit form. */
  editFooter?: ReactNode;
}

const FORM_PAGE_STYLE = { maxWidth: '54rem', gap: 2 };

/** The list, create and edit pages of a plain resource. */
export function createResourcePage({
  resource,
  label,
  recordName,
  icon,
  recordRepresentation,
  sort,
  columns,
  inputs,
  filters,
  defaultValues,
  isReadOnly,
  canDelete,
  editFooter,
}: ResourcePageOptions): ConsolePage {
  const form = (
    <SimpleForm
      {...RECORD_FORM_PROPS}
      defaultValues={defaultValues}
      toolbar={<FormToolbar isReadOnly={isReadOnly} canDelete={canDelete} />}
    >
      {inputs}
      <SessionRenewalDialog />
    </SimpleForm>
  );
  return {
    name: resource.name,
    access: resource.access,
    label,
    recordName,
    icon,
    routes: {
      recordRepresentation,
      list: (
        <RecordList
          emptyText={`No ${recordName} has been added yet.`}
          sort={sort}
          filters={filters}
        >
          {columns}
        </RecordList>
      ),
      create: (
        <Create redirect="list" sx={FORM_PAGE_STYLE}>
          {form}
        </Create>
      ),
      edit: (
        <Stack sx={FORM_PAGE_STYLE}>
          <Edit mutationMode="pessimistic">{form}</Edit>
          {editFooter}
        </Stack>
      ),
    },
  };
}

function FormToolbar({
  isReadOnly,
  canDelete = () => true,
}: Pick<ResourcePageOptions, 'isReadOnly' | 'canDelete'>): ReactNode {
  const record = useRecordContext();
  if (record && isReadOnly?.(record)) return null;
  return (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <RecordSaveButton />
      {record && canDelete(record) && <DeleteButton mutationMode="pessimistic" />}
    </Toolbar>
  );
}
