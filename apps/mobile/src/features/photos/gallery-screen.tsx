import { formatCount, joinDetails } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useGallery } from '../../queries/photos';
import { Button, Content, Section } from '../../ui';
import { PhotoGrid } from './photo-grid';

export function GalleryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatDate } = useDateFormatter();
  return (
    <Screen title="Photos">
      <QueryView query={useGallery(id)} skeletonHeights={[44, 120, 120, 120]}>
        {({ title, eventId, photos, publishedAt, isHidden }) => (
          <ScreenScrollView>
            <Content>
              <Section
                title={title}
                subtitle={joinDetails(
                  !isHidden && formatCount(photos.length, 'photo'),
                  formatDate(publishedAt),
                )}
                accessory={
                  eventId !== null && (
                    <Button
                      variant="secondary"
                      shape="pill"
                      label="Fight card"
                      href={`/events/${eventId}`}
                    />
                  )
                }
              >
                {isHidden ? (
                  <SpoilerNotice message="These photos give away results." eventId={eventId} />
                ) : (
                  <PhotoGrid photos={photos} aspectRatio={1} />
                )}
              </Section>
            </Content>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
