import { fighterResource } from '@combat/contract/admin';
import { HandFist } from 'lucide-react';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { ThumbnailField } from '../../components/thumbnail';
import { FighterInputs, WeightClassInput } from './fighter-inputs';
import { MergeSection } from './merge-section';

export const fighterPage = createResourcePage({
  resource: fighterResource,
  label: 'Fighters',
  recordName: 'fighter',
  icon: HandFist,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  filters: [<WeightClassInput key="weightClass" source="weightClass" alwaysOn />],
  columns: (
    <>
      <ListColumn source="name">
        <ThumbnailField source="name" imageSource="photoUrl" isPortrait />
      </ListColumn>
      <ListColumn source="nickname" />
      <ListColumn source="weightClass" />
      <ListColumn source="heightCm" label="Height (cm)" />
      <ListColumn source="stance" />
    </>
  ),
  inputs: <FighterInputs />,
  editFooter: <MergeSection />,
});
