import { type AdminEvent, eventInputSchema } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Confirm, Form, Toolbar, useRecordContext, useSaveContext } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { RECORD_FORM_PROPS } from '../../components/record-form-props';
import { RecordSaveButton } from '../../components/record-save-button';
import { SessionRenewalDialog } from '../../components/session-renewal-dialog';
import { SidebarLayout } from '../../components/sidebar-layout';
import { BROWSER_TIME_ZONE } from '../../components/zoned-time-input';
import { BroadcastInputs } from './broadcast-inputs';
import { CardInputs } from './card-inputs';
import { type Consequences, findConsequences } from './consequences';
import { DetailInputs } from './detail-inputs';
import { EventActions } from './event-actions';
import { EventChecklist } from './event-checklist';
import { type EventDraft, getDateOnlyStart, omitUnchangedStreams } from './event-draft';
import { VoidedPicks } from './voided-picks';

const NEW_EVENT = {
  discipline: 'mma',
  startsAt: null,
  hasStartTime: true,
  timeZone: BROWSER_TIME_ZONE,
  ppvProductId: null,
  segments: [],
  bouts: [],
};

const resolver = zodResolver<FieldValues, unknown, FieldValues>(
  eventInputSchema,
  { error: ({ input }) => (input === null || input === undefined ? 'Required' : undefined) },
  { raw: true },
);

interface PendingSave extends Consequences {
  resolve: (isConfirmed: boolean) => void;
}

export function EventForm(): ReactNode {
  const event = useRecordContext<AdminEvent>();
  const { save } = useSaveContext();
  const [pendingSave, setPendingSave] = useState<PendingSave>();

  /** Resolves to the server's field errors, which the form shows. */
  async function confirmAndSave(values: FieldValues): Promise<unknown> {
    const draft = values as EventDraft;
    const consequences = event && findConsequences(event, draft);
    const isConfirmed =
      !consequences ||
      (await new Promise((resolve) => setPendingSave({ ...consequences, resolve })));
    setPendingSave(undefined);
    // A form that is submitted without an error no longer warns of unsaved changes.
    if (!isConfirmed) return { root: { serverError: 'Your changes are not saved yet.' } };
    return save?.({
      ...draft,
      startsAt: draft.hasStartTime ? draft.startsAt : getDateOnlyStart(draft),
      segments: omitUnchangedStreams(draft, event),
    });
  }

  return (
    <Form
      {...RECORD_FORM_PROPS}
      defaultValues={NEW_EVENT}
      resolver={resolver}
      onSubmit={confirmAndSave}
    >
      <SidebarLayout
        sidebar={
          <>
            <EventChecklist />
            {event && <EventActions event={event} />}
          </>
        }
      >
        <DetailInputs />
        <BroadcastInputs />
        <CardInputs />
      </SidebarLayout>
      <Toolbar sx={{ mt: 2, border: 1, borderColor: 'divider', borderRadius: 1 }}>
        <RecordSaveButton />
      </Toolbar>
      {pendingSave && <SaveConfirmation {...pendingSave} />}
      <SessionRenewalDialog />
    </Form>
  );
}

function SaveConfirmation({ voidedBoutIds, descriptions, resolve }: PendingSave): ReactNode {
  return (
    <Confirm
      isOpen
      title="Save these changes?"
      confirm="Save changes"
      content={
        <ul>
          {voidedBoutIds.length > 0 && (
            <li>
              This <VoidedPicks boutIds={voidedBoutIds} /> on{' '}
              {formatCount(voidedBoutIds.length, 'bout')}.
            </li>
          )}
          {descriptions.map((description) => (
            <li key={description}>{description}</li>
          ))}
        </ul>
      }
      onConfirm={() => resolve(true)}
      onClose={() => resolve(false)}
    />
  );
}
