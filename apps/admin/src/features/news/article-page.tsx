import { type AdminArticle, articleResource } from '@combat/contract/admin';
import { Newspaper } from 'lucide-react';
import { Create, DataTable, Edit } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';
import type { ConsolePage } from '../../console-page';
import { ArticleForm } from './article-form';
import { ArticleStatus } from './article-status';

export const articlePage: ConsolePage = {
  name: articleResource.name,
  access: articleResource.access,
  label: 'Articles',
  icon: Newspaper,
  routes: {
    recordRepresentation: 'title',
    list: (
      <RecordList sort={{ field: 'publishedAt', order: 'DESC' }}>
        <DataTable.Col source="title" label="Headline" />
        <DataTable.Col<AdminArticle>
          label="Status"
          render={(article) => <ArticleStatus article={article} />}
        />
        <DataTable.Col source="publishedAt" label="Publication time">
          <TimeField source="publishedAt" />
        </DataTable.Col>
      </RecordList>
    ),
    create: (
      <Create redirect="edit">
        <ArticleForm />
      </Create>
    ),
    edit: (
      <Edit mutationMode="pessimistic" redirect={false}>
        <ArticleForm />
      </Edit>
    ),
  },
};
