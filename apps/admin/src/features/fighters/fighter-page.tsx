import { type AdminFighter, fighterResource } from '@combat/contract/admin';
import { getImageVariantUrl } from '@combat/domain';
import { Avatar } from '@mui/material';
import { HandFist } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { createResourcePage } from '../../components/resource-page';
import type { ConsolePage } from '../../console-page';
import { FighterInputs, WeightClassInput } from './fighter-inputs';
import { MergeSection } from './merge-section';

const page = createResourcePage({
  resource: fighterResource,
  label: 'Fighters',
  icon: HandFist,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  filters: [<WeightClassInput key="weightClass" source="weightClass" alwaysOn />],
  columns: (
    <>
      <DataTable.Col<AdminFighter>
        label="Photo"
        sx={{ width: 72, py: 0.5 }}
        render={({ photoUrl }) => (
          <Avatar alt="" src={photoUrl ? getImageVariantUrl(photoUrl, 'thumbnail') : undefined} />
        )}
      />
      <DataTable.Col source="name" />
      <DataTable.Col source="nickname" />
      <DataTable.Col source="weightClass" />
      <DataTable.Col source="heightCm" label="Height (cm)" />
      <DataTable.Col source="stance" />
    </>
  ),
  inputs: <FighterInputs />,
});

export const fighterPage: ConsolePage = {
  ...page,
  routes: {
    ...page.routes,
    edit: (
      <>
        {page.routes.edit as ReactElement}
        <MergeSection />
      </>
    ),
  },
};
