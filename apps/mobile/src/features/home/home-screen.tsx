import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';

export function HomeScreen(): ReactNode {
  return (
    <Screen title="Home" navigation="none">
      {null}
    </Screen>
  );
}
