import { listEvents, MAX_PAGE_SIZE } from '@combat/contract';
import { Alert, Card, ListItemButton, ListItemText } from '@mui/material';
import type { ReactNode } from 'react';
import { Loading, Title } from 'react-admin';
import { Link } from 'react-router-dom';

import { getErrorMessage, useApiQuery } from '../../api/queries';
import { EventStatusChip } from '../events/event-status-chip';
import { formatEventStart } from '../events/format-event-start';

export function EventChooser(): ReactNode {
  const { data, error, isPending } = useApiQuery(listEvents, {
    query: { period: 'upcoming', limit: MAX_PAGE_SIZE },
  });
  const events = data?.items.filter(({ status }) => status !== 'cancelled');
  return (
    <Card sx={{ mt: 2, maxWidth: 720 }}>
      <Title title="Fight night" />
      {isPending && <Loading />}
      {error && <Alert severity="error">{getErrorMessage(error)}</Alert>}
      {events?.length === 0 && (
        <Alert severity="info">No event is live or upcoming. Create one under Events.</Alert>
      )}
      {events?.map((event) => (
        <ListItemButton key={event.id} component={Link} to={`/fight-night/${event.id}`} divider>
          <ListItemText primary={event.name} secondary={formatEventStart(event)} />
          <EventStatusChip status={event.status} />
        </ListItemButton>
      ))}
    </Card>
  );
}
