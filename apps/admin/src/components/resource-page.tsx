import type { AdminResource } from '@combat/contract/admin';
import type { ReactElement, ReactNode } from 'react';
import {
  Create,
  DeleteButton,
  Edit,
  type RaRecord,
  RecordRepresentation,
  type ResourceProps,
  SaveButton,
  SimpleForm,
  type SortPayload,
  Toolbar,
  useRecordContext,
} from 'react-admin';

import type { ConsolePage } from '../console-page';
import { RecordList } from './record-list';

interface ResourcePageOptions extends Pick<ConsolePage, 'label' | 'icon'> {
  resource: Pick<AdminResource, 'name' | 'access'>;
  /** Names a record in titles and pickers. */
  recordRepresentation: ResourceProps['recordRepresentation'];
  sort: SortPayload;
  /** `DataTable.Col` elements. */
  columns: ReactNode;
  /** The inputs of the create and edit forms. The server's validation errors appear beside them. */
  inputs: ReactNode;
  filters?: ReactElement[];
  defaultValues?: object;
  /** Hides Save and Delete for a record that can no longer change. */
  isReadOnly?: (record: RaRecord) => boolean;
}

/** The list, create and edit pages of a plain resource. */
export function createResourcePage({
  resource,
  label,
  icon,
  recordRepresentation,
  sort,
  columns,
  inputs,
  filters,
  defaultValues,
  isReadOnly,
}: ResourcePageOptions): ConsolePage {
  const form = (
    <SimpleForm
      warnWhenUnsavedChanges
      defaultValues={defaultValues}
      toolbar={<FormToolbar isReadOnly={isReadOnly} />}
      sx={{ maxWidth: 860 }}
    >
      {inputs}
    </SimpleForm>
  );
  return {
    name: resource.name,
    access: resource.access,
    label,
    icon,
    routes: {
      recordRepresentation,
      list: (
        <RecordList sort={sort} filters={filters}>
          {columns}
        </RecordList>
      ),
      create: <Create redirect="list">{form}</Create>,
      edit: (
        <Edit mutationMode="pessimistic" title={<RecordRepresentation />}>
          {form}
        </Edit>
      ),
    },
  };
}

function FormToolbar({ isReadOnly }: Pick<ResourcePageOptions, 'isReadOnly'>): ReactNode {
  const record = useRecordContext();
  if (record && isReadOnly?.(record)) return null;
  return (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      <DeleteButton mutationMode="pessimistic" />
    </Toolbar>
  );
}
