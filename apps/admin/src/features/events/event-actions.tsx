import { type AdminEvent, setEventStatus } from '@combat/contract/admin';
import { canChangeEventStatus, type EventStatus } from '@combat/domain';
import { Button, DialogContentText } from '@mui/material';
import type { ReactNode } from 'react';
import { DeleteButton } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { Link } from 'react-router-dom';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { SectionCard } from '../../components/section-card';
import { useStaffRole } from '../../components/use-staff-role';
import { EventRefundButton } from '../tickets/event-refund-button';
import { EventStatusChip } from './event-status-chip';
import { VoidedPicks } from './voided-picks';

export function EventActions({ event }: { event: AdminEvent }): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  const statusChange = useApiMutation(setEventStatus, 'Status changed');
  // A status change reloads the event, which would discard the form's changes.
  const buttonProps = { disabled: useFormState().isDirty, loading: statusChange.isPending };

  function changeStatus(status: EventStatus): void {
    statusChange.mutate({ params: { id: event.id }, body: { status } });
  }

  return (
    <SectionCard title="Status">
      <EventStatusChip status={event.status} />
      {event.status !== 'cancelled' && (
        <Button variant="outlined" component={Link} to={`/fight-night/${event.id}`}>
          Open fight night
        </Button>
      )}
      {canChangeEventStatus(event.status, 'cancelled') && (
        <ConfirmButton
          {...buttonProps}
          label="Cancel event"
          consequence={
            <DialogContentText>
              This <VoidedPicks boutIds={event.bouts.map(({ id }) => id)} />, stops ticket and
              pay-per-view sales and cancels reminders. An admin can then refund the ticket orders.
            </DialogContentText>
          }
          onConfirm={() => changeStatus('cancelled')}
        />
      )}
      {event.status === 'cancelled' && (
        <ConfirmButton
          {...buttonProps}
          label="Restore event"
          consequence="Sales resume and picks count again. Refunded orders stay refunded."
          onConfirm={() => changeStatus('scheduled')}
        />
      )}
      {event.status === 'cancelled' && isAdmin && (
        <>
          <EventRefundButton eventId={event.id} />
          <DeleteButton label="Delete event" mutationMode="pessimistic" />
        </>
      )}
    </SectionCard>
  );
}
