import { presenterResource } from '@combat/contract/admin';
import { Sparkles } from 'lucide-react';
import { ArrayInput, NumberInput, required, TextInput } from 'react-admin';

import { ItemIterator } from '../../components/item-iterator';
import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { ThumbnailField } from '../../components/thumbnail';
import { PhotoListInput } from './photo-list-input';

export const presenterPage = createResourcePage({
  resource: presenterResource,
  label: 'Presenters',
  recordName: 'presenter',
  icon: Sparkles,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  defaultValues: { facts: [], photoUrls: [] },
  columns: (
    <>
      <ListColumn source="name">
        <ThumbnailField source="name" imageSource="photoUrls.0" isPortrait />
      </ListColumn>
      <ListColumn source="hometown" />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <TextInput source="hometown" />
      <NumberInput source="heightCm" label="Height (cm)" />
      <ArrayInput source="facts">
        <ItemIterator addLabel="Add fact">
          <TextInput source="" label="Fact" validate={required()} helperText={false} />
        </ItemIterator>
      </ArrayInput>
      <PhotoListInput source="photoUrls" />
    </>
  ),
});
