import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SectionCard } from '../../components/section-card';
import { listOpenTasks } from './checklist';
import type { EventDraft } from './event-draft';

export function EventChecklist(): ReactNode {
  const tasks = listOpenTasks(useWatch() as EventDraft);
  return (
    <SectionCard title="Checklist">
      {tasks.map((task) => (
        <Alert key={task} role="note" severity="warning" sx={{ py: 0 }}>
          {task}
        </Alert>
      ))}
      {tasks.length === 0 && <Alert role="note">The event is ready to air.</Alert>}
    </SectionCard>
  );
}
