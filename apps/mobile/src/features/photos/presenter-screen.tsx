import type { Presenter } from '@combat/contract';
import { formatHeight, joinDetails } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Poster } from '../../components/poster';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { usePresenter } from '../../queries/photos';
import { useAppStore } from '../../stores/app-context';
import { Card, Content, Divider, Section, sizes, space, Text } from '../../ui';
import { PhotoGrid } from './photo-grid';

export function PresenterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePresenter(id);
  return (
    <Screen
      title={query.data?.name ?? 'Presenter'}
      isHeaderFloating={query.data !== undefined}
      width="narrow"
    >
      <QueryView query={query} width="narrow" skeletonHeights={[340, 140]}>
        {(presenter) => <PresenterProfile presenter={presenter} />}
      </QueryView>
    </Screen>
  );
}

function PresenterProfile({
  presenter: { name, hometown, heightCm, facts, photoUrls },
}: {
  presenter: Presenter;
}): ReactNode {
  const unitSystem = useAppStore('locale', (state) => state.unitSystem);
  return (
    <ScreenScrollView>
      <Poster
        url={photoUrls[0] ?? null}
        variant="medium"
        hasScrim
        style={{
          alignSelf: 'center',
          width: '100%',
          maxWidth: sizes.narrowContent + 2 * space.lg,
          aspectRatio: 1,
          padding: space.lg,
        }}
      >
        <Text variant="label" color="gold">
          Ring-card presenter
        </Text>
        <Text role="heading" aria-level={1} variant="hero">
          {name}
        </Text>
        <Text color="textSecondary">
          {joinDetails(hometown, heightCm === null ? null : formatHeight(heightCm, unitSystem))}
        </Text>
      </Poster>
      <Content width="narrow" gap="xl">
        {facts.length > 0 && (
          <Section title="Facts">
            <Card gap="md">
              {facts.map((fact, index) => (
                <Fragment key={index}>
                  {index > 0 && <Divider />}
                  <Text>{fact}</Text>
                </Fragment>
              ))}
            </Card>
          </Section>
        )}
        {photoUrls.length > 0 && (
          <Section title="Gallery">
            <PhotoGrid
              photos={photoUrls.map((url) => ({ url, caption: null }))}
              aspectRatio={3 / 4}
            />
          </Section>
        )}
      </Content>
    </ScreenScrollView>
  );
}
