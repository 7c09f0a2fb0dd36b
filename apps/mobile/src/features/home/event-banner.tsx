import type { FightEvent } from '@combat/contract';
import {
  findLiveBout,
  findNextBout,
  getEventTitles,
  joinDetails,
  SEGMENT_KIND_LABELS,
} from '@combat/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Poster } from '../../components/poster';
import { formatEventStart } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useOpenVideo } from '../../hooks/use-open-video';
import { useEvent } from '../../queries/events';
import { useIsOnline } from '../../queries/online-status';
import {
  Badge,
  Button,
  Column,
  FittedText,
  radii,
  Row,
  Skeleton,
  space,
  Text,
  Touchable,
  useContentLayout,
} from '../../ui';
import type { FeaturedEvent } from './use-featured-events';

const LAYOUTS = {
  phone: { minHeight: 292, padding: space.lg, imageVariant: 'medium', textVariant: 'display' },
  wide: { minHeight: 420, padding: space.xxl, imageVariant: 'full', textVariant: 'hero' },
} as const;

/** The artwork opens the fight card, and the button plays the stream or opens the Paywall. */
export function EventBanner({ event, isLive, stream }: FeaturedEvent): ReactNode {
  const { minHeight, padding, imageVariant, textVariant } = useBannerLayout();
  const formatter = useDateFormatter();
  const openVideo = useOpenVideo();
  const isOnline = useIsOnline();
  const liveCard = useEvent(isLive ? event.id : undefined).data;
  const { overline, headline } = getEventTitles(event);
  return (
    <Column role="region" aria-label={`${isLive ? 'Live now' : 'Next event'}: ${event.name}`}>
      <Poster
        url={event.imageUrl}
        variant={imageVariant}
        hasScrim
        style={[styles.poster, { minHeight, padding }]}
      >
        <Touchable href={`/events/${event.id}`} style={styles.titles}>
          <Badge label={isLive ? 'Live' : 'Next event'} tone={isLive ? 'live' : 'neutral'} />
          <Column>
            <Text variant="label">{joinDetails(overline, event.city)}</Text>
            <FittedText variant={textVariant}>{headline}</FittedText>
          </Column>
        </Touchable>
        <Row wrap style={styles.actions}>
          {stream ? (
            <Button
              label="Watch live"
              icon={Play}
              disabled={!isOnline}
              onPress={() => openVideo(stream)}
            />
          ) : (
            <Button label={isLive ? 'Follow live' : 'Fight card'} href={`/events/${event.id}`} />
          )}
          <Text variant="caption" color="textSecondary">
            {isLive ? liveCard && formatCardProgress(liveCard) : formatEventStart(event, formatter)}
          </Text>
        </Row>
      </Poster>
    </Column>
  );
}

export function EventBannerSkeleton(): ReactNode {
  return <Skeleton heights={[useBannerLayout().minHeight]} />;
}

function useBannerLayout(): (typeof LAYOUTS)[keyof typeof LAYOUTS] {
  return LAYOUTS[useContentLayout().isWide ? 'wide' : 'phone'];
}

/** "Prelims · bout 5 of 12" */
function formatCardProgress({ bouts, segments }: FightEvent): string | undefined {
  const currentBout = findLiveBout(bouts) ?? findNextBout(bouts);
  if (!currentBout) return undefined;
  const runningOrder = bouts.filter(({ status }) => status !== 'cancelled').reverse();
  const position = `${runningOrder.indexOf(currentBout) + 1} of ${runningOrder.length}`;
  const segment = segments.find(({ id }) => id === currentBout.segmentId);
  return segment ? `${SEGMENT_KIND_LABELS[segment.kind]} · bout ${position}` : `Bout ${position}`;
}

const styles = StyleSheet.create({
  poster: { gap: space.sm, borderRadius: radii.lg },
  actions: { columnGap: space.md, rowGap: space.sm },
  titles: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingTop: 56 },
});
