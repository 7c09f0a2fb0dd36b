import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';

export function FightersScreen(): ReactNode {
  return (
    <Screen title="Fighters" navigation="none">
      {null}
    </Screen>
  );
}
