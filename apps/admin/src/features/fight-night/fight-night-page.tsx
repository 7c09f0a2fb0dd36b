import { type FightEvent, getEvent } from '@combat/contract';
import { setEventStatus } from '@combat/contract/admin';
import {
  type EventStatus,
  findLiveBout,
  findNextBout,
  joinDetails,
  SECOND_MS,
} from '@combat/domain';
import { Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Loading, Title } from 'react-admin';
import { Link, useParams } from 'react-router-dom';

import { useApiQuery } from '../../api/queries';
import { ErrorAlert } from '../../components/error-alert';
import { SidebarLayout } from '../../components/sidebar-layout';
import { AlertDeliveryChart } from '../alerts/alert-delivery-chart';
import { PurchaseChart } from '../billing/purchase-chart';
import { EventStatusChip } from '../events/event-status-chip';
import { formatEventStart } from '../events/format-event-start';
import { ViewerChart } from '../videos/viewer-chart';
import { RunningOrder } from './running-order';
import { StepButton } from './step-button';

/** Shows a colleague's steps. The page's own steps refetch at once. */
const REFETCH_INTERVAL_MS = 3 * SECOND_MS;

export function FightNightPage(): ReactNode {
  const { id = '' } = useParams();
  const { data: event, error } = useApiQuery(
    getEvent,
    { params: { id } },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  return (
    <Stack sx={{ gap: 2, pt: 0.5 }}>
      <Title title={<>{event?.name}</>} />
      <ErrorAlert error={error} />
      {!event && !error && <Loading />}
      {event && (
        <>
          <EventControls event={event} />
          <SidebarLayout
            sidebar={
              <>
                <ViewerChart eventId={id} />
                <PurchaseChart eventId={id} />
                <AlertDeliveryChart eventId={id} />
              </>
            }
          >
            <RunningOrder event={event} />
          </SidebarLayout>
        </>
      )}
    </Stack>
  );
}

function EventControls({ event }: { event: FightEvent }): ReactNode {
  const { id, status, segments, bouts } = event;
  const hasLaterSteps = [...segments, ...bouts].some(({ startedAt }) => startedAt !== null);
  const hasLiveBout = findLiveBout(bouts) !== undefined;
  const isCardOver = !hasLiveBout && !findNextBout(bouts);

  function renderStep(label: string, nextStatus: EventStatus, isNext = false): ReactNode {
    return (
      <StepButton
        endpoint={setEventStatus}
        input={{ params: { id }, body: { status: nextStatus } }}
        variant={isNext ? 'contained' : 'outlined'}
        color={isNext ? 'primary' : 'secondary'}
        disabled={hasLiveBout}
      >
        {label}
      </StepButton>
    );
  }

  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5 }}>
      <EventStatusChip status={status} />
      <Typography color="textSecondary" sx={{ flexGrow: 1 }}>
        {joinDetails(formatEventStart(event), event.city)}
      </Typography>
      <Button component={Link} to={`/events/${id}`} color="secondary" variant="outlined">
        Edit event
      </Button>
      {status === 'scheduled' && renderStep('Start event', 'live', true)}
      {status === 'live' && !hasLaterSteps && renderStep('Undo event start', 'scheduled')}
      {status === 'live' && renderStep('Finish event', 'completed', isCardOver)}
      {status === 'completed' && renderStep('Undo finish', 'live')}
    </Stack>
  );
}
