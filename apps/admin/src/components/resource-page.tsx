import type { AdminResource } from '@combat/contract/admin';
import type { ReactElement, ReactNode } from 'react';
import {
  Create,
  DeleteButton,
  Edit,
  type ResourceProps,
  SaveButton,
  SimpleForm,
  type SortPayload,
  Toolbar,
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
}: ResourcePageOptions): ConsolePage {
  const toolbar = (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      <DeleteButton mutationMode="pessimistic" />
    </Toolbar>
  );
  const form = (
    <SimpleForm
      warnWhenUnsavedChanges
      defaultValues={defaultValues}
      toolbar={toolbar}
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
      edit: <Edit mutationMode="pessimistic">{form}</Edit>,
    },
  };
}
