import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';

export function ScheduleScreen(): ReactNode {
  return (
    <Screen title="Schedule" navigation="none">
      {null}
    </Screen>
  );
}
