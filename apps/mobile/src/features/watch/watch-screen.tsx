import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';

export function WatchScreen(): ReactNode {
  return (
    <Screen title="Watch" navigation="none">
      {null}
    </Screen>
  );
}
