import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Poster } from '../../components/poster';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useVideo } from '../../queries/videos';
import { Column, FixedSizeArea, Notice, Skeleton, space } from '../../ui';
import { PlayerControls } from './controls/player-controls';
import { VideoSurface } from './engine/video-surface';
import { PlayerCard } from './player-card';
import { usePlayer, usePlayerState } from './player-context';
import { PlayerMessage } from './player-message';
import { useFullScreen } from './use-full-screen';
import { usePlaybackFlow } from './use-playback-flow';
import { useProgressSaving } from './use-progress-saving';
import { useWatchedBoutReveal } from './use-watched-bout-reveal';
import { RelatedVideos, VideoHeading } from './video-summary';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;
const MIN_TWO_COLUMN_WIDTH = 900;
const SIDEBAR_WIDTH = 400;
const MAX_LAYOUT_WIDTH = 1760;
const MAX_LIST_DELAY_MS = 600;

/** Every layout has the same tree, so that rotating or resizing never remounts the video. */
export function PlayerLayout({ videoId }: { videoId: string }): ReactNode {
  const player = usePlayer();
  const query = useVideo(videoId);
  const video = query.data;
  const { isFinishingBout } = usePlaybackFlow(video);
  useProgressSaving(videoId);
  useWatchedBoutReveal(video);

  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fullScreen = useFullScreen();
  const isFocused = useIsFocused();
  const hasPicture = usePlayerState((state) => state.hasPicture);
  const showsLists = useListsAfterFirstFrame(hasPicture);
  const isFullScreen =
    fullScreen.isRequested || (width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT);
  const hasSidebar = !isFullScreen && width >= MIN_TWO_COLUMN_WIDTH;
  // A segment's bouts fill the sidebar. Beside any other video it has room for the related ones.
  const isCardInSidebar = hasSidebar && Boolean(video?.segmentId) && !video?.boutId;

  const heading = (
    <Column gap="md">
      {isFinishingBout && (
        <Notice
          tone="warning"
          message="Your subscription has ended. You can watch until this bout is over."
        />
      )}
      {video ? <VideoHeading video={video} /> : <Skeleton heights={[56]} />}
    </Column>
  );
  const relatedVideos = showsLists && video?.eventId && (
    <RelatedVideos video={video} eventId={video.eventId} columnCount={isCardInSidebar ? 2 : 1} />
  );

  if (!video && query.error) {
    return (
      <Screen title="Video">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <Screen title={video?.title ?? 'Video'} navigation="none" isHeaderFloating>
      {isFullScreen && isFocused && <StatusBar hidden />}
      <Column
        grow
        style={[!isFullScreen && { paddingTop: insets.top }, hasSidebar && styles.columns]}
      >
        <Column grow={isFullScreen || hasSidebar} gap="lg" style={hasSidebar && styles.mainColumn}>
          <View
            role="region"
            aria-label="Player"
            style={
              isFullScreen ? styles.fullScreenStage : [styles.stage, { maxHeight: height * 0.78 }]
            }
          >
            <VideoSurface controller={player} />
            {!hasPicture && video && (
              <Poster url={video.imageUrl} variant="medium" style={StyleSheet.absoluteFill} />
            )}
            <FixedSizeArea>
              <PlayerMessage video={video} />
              <PlayerControls
                video={video}
                isFullScreen={isFullScreen}
                onToggleFullScreen={() => fullScreen.setRequested(!isFullScreen)}
              />
            </FixedSizeArea>
          </View>
          {hasSidebar && (
            <ScreenScrollView>
              {heading}
              {isCardInSidebar && relatedVideos}
            </ScreenScrollView>
          )}
        </Column>
        {!isFullScreen && (
          <ScreenScrollView
            style={hasSidebar && styles.sidebar}
            contentContainerStyle={styles.details}
          >
            {!hasSidebar && heading}
            {showsLists && video && <PlayerCard video={video} />}
            {!isCardInSidebar && relatedVideos}
          </ScreenScrollView>
        )}
      </Column>
    </Screen>
  );
}

/** The lists' requests, images and rendering would otherwise compete with the first frame. */
function useListsAfterFirstFrame(hasPicture: boolean): boolean {
  const [showsLists, setShowsLists] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShowsLists(true), hasPicture ? 50 : MAX_LIST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasPicture]);
  return showsLists;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_LAYOUT_WIDTH },
  mainColumn: { paddingTop: space.lg, paddingLeft: space.lg },
  stage: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' },
  fullScreenStage: { flex: 1, overflow: 'hidden' },
  sidebar: { flexGrow: 0, width: SIDEBAR_WIDTH },
  details: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
