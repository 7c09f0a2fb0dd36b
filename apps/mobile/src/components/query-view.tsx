import { ApiError } from '@combat/contract';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../queries/results';
import { Content, type ContentWidth, MessageView, Notice, Skeleton, space } from '../ui';

/** The part of a query result that the loading, error and offline states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  width?: ContentWidth;
  /** Heights of the skeleton's blocks. */
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. Its parent must span the window. */
export function QueryView<Data>({
  query,
  width,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };

  if (error instanceof ApiError && (error.status === 404 || error.fields?.id)) {
    return (
      <MessageView
        icon={SearchX}
        title="Not found"
        message="This may have been removed, or the link is wrong."
        action={{ label: 'Go to Home', href: '/' }}
      />
    );
  }
  if (data !== undefined) {
    return (
      <>
        {children(data)}
        {error && !query.isPaused && (
          <Content width={width} style={{ paddingVertical: space.sm }}>
            <Notice
              tone="warning"
              message="We couldn’t refresh. This is what was saved earlier."
              action={retryAction}
            />
          </Content>
        )}
      </>
    );
  }
  if (query.isPaused) {
    return (
      <MessageView
        icon={WifiOff}
        title="No connection"
        message="This isn’t saved on your device yet. It will load when you’re back online."
      />
    );
  }
  if (error)
    return (
      <MessageView
        icon={CloudAlert}
        title="Couldn’t load this"
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  return (
    <Content width={width} style={{ paddingTop: space.sm }}>
      <Skeleton heights={skeletonHeights} />
    </Content>
  );
}
