import { SITE_PAGE_SLUGS, sitePageResource } from '@combat/contract/admin';
import { FileText } from 'lucide-react';
import { required, SelectInput, TextInput } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';

export const sitePage = createResourcePage({
  resource: sitePageResource,
  label: 'Legal and support',
  recordName: 'page',
  icon: FileText,
  recordRepresentation: 'title',
  sort: { field: 'title', order: 'ASC' },
  columns: (
    <>
      <ListColumn source="title" />
      <ListColumn<{ slug: string }>
        source="slug"
        label="Address"
        render={({ slug }) => `${window.location.origin}/${slug}`}
      />
    </>
  ),
  inputs: (
    <>
      <SelectInput
        source="slug"
        label="Address"
        choices={[...SITE_PAGE_SLUGS]}
        translateChoice={false}
        validate={required()}
      />
      <TextInput source="title" validate={required()} />
      <TextInput
        source="body"
        label="Text (Markdown)"
        multiline
        minRows={12}
        validate={required()}
      />
    </>
  ),
});
