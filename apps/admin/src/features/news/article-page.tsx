import { type AdminArticle, articleResource } from '@combat/contract/admin';
import { Newspaper } from 'lucide-react';
import { Create, Edit } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { ThumbnailField } from '../../components/thumbnail';
import { TimeField } from '../../components/time-field';
import type { ConsolePage } from '../../console-page';
import { ArticleForm } from './article-form';
import { ArticleStatus } from './article-status';

export const articlePage: ConsolePage = {
  name: articleResource.name,
  access: articleResource.access,
  label: 'Articles',
  recordName: 'article',
  icon: Newspaper,
  routes: {
    recordRepresentation: 'title',
    list: (
      <RecordList sort={{ field: 'publishedAt', order: 'DESC' }}>
        <ListColumn source="title" label="Headline">
          <ThumbnailField source="title" imageSource="imageUrl" />
        </ListColumn>
        <ListColumn<AdminArticle>
          label="Status"
          render={(article) => <ArticleStatus article={article} />}
        />
        <ListColumn source="publishedAt" label="Publication time" field={TimeField} />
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
