import { type AdminFighter, fighterResource, mergeFighters } from '@combat/contract/admin';
import { joinDetails } from '@combat/domain';
import type { ReactNode } from 'react';
import { Form, useGetOne, useGetRecordId } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { RecordPicker } from '../../components/record-picker';
import { SectionCard } from '../../components/section-card';

interface MergeValues {
  duplicateId: string | null;
}

/** Merges another record of the same person into the fighter whose page is open. */
export function MergeSection(): ReactNode {
  return (
    <SectionCard title="Merge a duplicate">
      <Form>
        <MergeInputs survivorId={String(useGetRecordId())} />
      </Form>
    </SectionCard>
  );
}

function MergeInputs({ survivorId }: { survivorId: string }): ReactNode {
  const { reset } = useFormContext<MergeValues>();
  const duplicateId = useWatch<MergeValues>({ name: 'duplicateId' }) ?? '';
  const { data: duplicate } = useGetOne<AdminFighter>(
    fighterResource.name,
    { id: duplicateId },
    { enabled: duplicateId !== '' },
  );
  const merge = useApiMutation(mergeFighters, 'Fighters merged');

  function mergeDuplicate(): void {
    // Cleared first, so that the refetch after the merge does not request the deleted record.
    reset({ duplicateId: null });
    merge.mutate({ params: { id: survivorId }, body: { duplicateId } });
  }

  function describeFighter({ id, name, weightClass, heightCm, externalId }: AdminFighter): string {
    return joinDetails(
      name,
      weightClass,
      heightCm !== null && `${heightCm} cm`,
      id === survivorId ? 'this record' : externalId,
    );
  }

  return (
    <>
      <RecordPicker
        source="duplicateId"
        label="Duplicate"
        reference={fighterResource.name}
        optionText={describeFighter}
      />
      <ConfirmButton
        label="Merge fighters"
        disabled={!duplicate || duplicateId === survivorId}
        loading={merge.isPending}
        consequence={`The bouts, picks, rankings, articles and fans of ${duplicate?.name ?? ''} move to this fighter, and that record is deleted. Unsaved changes on this page are lost. This cannot be undone.`}
        onConfirm={mergeDuplicate}
      />
    </>
  );
}
