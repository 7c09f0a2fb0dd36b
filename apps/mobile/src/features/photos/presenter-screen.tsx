import type { Presenter } from '@combat/contract';
import { formatHeight, joinDetails } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { NameHeading } from '../../components/name-heading';
import { Poster } from '../../components/poster';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { usePresenter } from '../../queries/photos';
import { useAppStore } from '../../stores/app-context';
import { Content, DividedCard, Section, sizes, space, Text, useContentLayout } from '../../ui';
import { PhotoGrid } from './photo-grid';

/** The height of the photo above the text, as a part of its width. */
const PHOTO_HEIGHT_RATIO = 0.85;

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
  const { contentWidth } = useContentLayout('narrow');
  const unitSystem = useAppStore('locale', (state) => state.unitSystem);
  return (
    <ScreenScrollView>
      <Poster
        url={photoUrls[0] ?? null}
        variant="medium"
        hasScrim
        isPortrait
        style={{
          alignSelf: 'center',
          width: '100%',
          maxWidth: sizes.narrowContent + 2 * space.lg,
          paddingHorizontal: space.lg,
          paddingTop: contentWidth * PHOTO_HEIGHT_RATIO,
        }}
      >
        <Text variant="label" color="gold">
          Ring-card presenter
        </Text>
        <NameHeading name={name} />
        <Text color="textSecondary">
          {joinDetails(hometown, heightCm === null ? null : formatHeight(heightCm, unitSystem))}
        </Text>
      </Poster>
      <Content width="narrow" gap="xl">
        {facts.length > 0 && (
          <Section title="Facts">
            <DividedCard gap="md">
              {facts.map((fact, index) => (
                <Text key={index}>{fact}</Text>
              ))}
            </DividedCard>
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
