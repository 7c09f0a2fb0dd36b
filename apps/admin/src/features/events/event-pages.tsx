import { listAdminEvents, promotionResource } from '@combat/contract/admin';
import { CalendarDays, Flag } from 'lucide-react';
import { Create, Edit, required, TextInput } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import type { ConsolePage } from '../../console-page';
import { EventForm } from './event-form';
import { EventList } from './event-list';

/** `meta` keeps the list's rows, which have no card, out of the editor's cache entry. */
const EDITOR_QUERY_OPTIONS = { meta: { hasCard: true }, gcTime: 0 };

export const eventPages: ConsolePage[] = [
  {
    name: 'events',
    label: 'Events',
    recordName: 'event',
    icon: CalendarDays,
    access: listAdminEvents.access,
    routes: {
      recordRepresentation: 'name',
      list: EventList,
      create: (
        <Create component="div">
          <EventForm />
        </Create>
      ),
      edit: (
        <Edit
          component="div"
          mutationMode="pessimistic"
          queryOptions={EDITOR_QUERY_OPTIONS}
          emptyWhileLoading
        >
          <EventForm />
        </Edit>
      ),
    },
  },
  createResourcePage({
    resource: promotionResource,
    label: 'Promotions',
    recordName: 'promotion',
    icon: Flag,
    recordRepresentation: 'name',
    sort: { field: 'name', order: 'ASC' },
    columns: <ListColumn source="name" />,
    inputs: <TextInput source="name" validate={required()} />,
  }),
];
