import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';
import { MessageView } from '../../ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <MessageView
        icon={SearchX}
        title="No such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', href: '/' }}
      />
    </Screen>
  );
}
