import { type AdminContest, contestResource } from '@combat/contract/admin';
import { Gift } from 'lucide-react';
import { ReferenceField } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ContestInputs } from './contest-inputs';

export const contestPage = createResourcePage({
  resource: contestResource,
  label: 'Contests and prizes',
  recordName: 'contest',
  icon: Gift,
  recordRepresentation: 'name',
  sort: { field: 'closedAt', order: 'DESC' },
  columns: (
    <>
      <ListColumn source="name" />
      <ListColumn label="Event or season">
        <ReferenceField source="eventId" reference="events" link={false} />
        <ReferenceField source="seasonId" reference="seasons" link={false} />
      </ListColumn>
      <ListColumn<AdminContest> label="First prize" render={(contest) => contest.prizeTitles[0]} />
      <ListColumn source="closedAt" label="Closed">
        <TimeField source="closedAt" emptyText="Open" />
      </ListColumn>
    </>
  ),
  inputs: <ContestInputs />,
  isReadOnly: (contest) => Boolean(contest.closedAt),
});
