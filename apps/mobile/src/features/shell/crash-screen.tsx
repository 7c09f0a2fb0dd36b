import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../stores/app-context';
import { colors, Column, MessageView } from '../../ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorReporter } = useServices();
  useEffect(() => errorReporter.reportError(error, { source: 'render' }), [errorReporter, error]);
  // React.lazy keeps a chunk's download error until the page reloads.
  const recover = error.name === 'AsyncRequireError' ? reloadAppAsync : retry;
  return (
    <Column grow justify="center" style={{ backgroundColor: colors.background }}>
      <MessageView
        icon={TriangleAlert}
        title="Something went wrong"
        message="The app hit a problem. Your account and purchases are safe."
        action={{ label: 'Try again', onPress: () => void recover() }}
      />
    </Column>
  );
}
