import { DISCIPLINE_LABELS, DISCIPLINES } from '@combat/domain';
import type { ReactNode } from 'react';
import { SelectInput } from 'react-admin';

import { createChoices } from './choices';

const DISCIPLINE_CHOICES = createChoices(DISCIPLINES, DISCIPLINE_LABELS);

export function DisciplineInput(): ReactNode {
  return <SelectInput source="discipline" choices={DISCIPLINE_CHOICES} isRequired />;
}
