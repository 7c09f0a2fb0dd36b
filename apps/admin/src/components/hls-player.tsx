import { Alert, Box } from '@mui/material';
import { type ReactNode, useEffect, useRef, useState } from 'react';

/** Plays an HLS URL, muted at first. */
export function HlsPlayer({ url }: { url: string }): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [failedUrl, setFailedUrl] = useState<string>();

  useEffect(() => {
    if (!videoRef.current) return;
    const showFailure = (): void => setFailedUrl(url);
    const controller = new AbortController();
    attachStream(videoRef.current, url, controller.signal, showFailure).catch(showFailure);
    return () => controller.abort();
  }, [url]);

  return (
    <>
      <Box
        component="video"
        ref={videoRef}
        aria-label="Preview"
        autoPlay
        controls
        muted
        playsInline
        sx={{ display: 'block', width: '100%', aspectRatio: '16 / 9', bgcolor: 'common.black' }}
      />
      {failedUrl === url && <Alert severity="error">The preview stopped playing.</Alert>}
    </>
  );
}

async function attachStream(
  video: HTMLVideoElement,
  url: string,
  signal: AbortSignal,
  onFailure: () => void,
): Promise<void> {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) return;
  if (!Hls.isSupported()) {
    video.src = url;
    return;
  }
  const hls = new Hls();
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onFailure());
  hls.loadSource(url);
  hls.attachMedia(video);
  signal.addEventListener('abort', () => hls.destroy());
}
