import { type ReactNode, useCallback } from 'react';

import { createHlsEngine } from './hls-engine';
import type { VideoSurfaceProps } from './media-engine';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function isPictureInPictureSupported(): boolean {
  return document.pictureInPictureEnabled;
}

export function VideoSurface({ controller }: VideoSurfaceProps): ReactNode {
  const attachElement = useCallback(
    (video: HTMLVideoElement) => controller.attachEngine(createHlsEngine(video, controller)),
    [controller],
  );
  return <video ref={attachElement} playsInline crossOrigin="anonymous" style={VIDEO_STYLE} />;
}

/** AirPlay cannot send a stream that a page feeds through Media Source Extensions. */
export function AirPlayButton(): ReactNode {
  return null;
}
