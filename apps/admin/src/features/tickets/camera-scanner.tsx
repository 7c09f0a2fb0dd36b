import { Alert } from '@mui/material';
import QrScanner from 'qr-scanner';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

/** A code is decoded in every frame. It counts as a new scan after being out of view this long. */
const RESCAN_DELAY_MS = 3000;

export function CameraScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!videoRef.current) return undefined;
    let lastScan = { text: '', timeMs: 0 };
    const scanner = new QrScanner(
      videoRef.current,
      ({ data: text }) => {
        if (text !== lastScan.text || Date.now() - lastScan.timeMs > RESCAN_DELAY_MS)
          reportScan(text);
        lastScan = { text, timeMs: Date.now() };
      },
      { returnDetailedScanResult: true },
    );
    scanner.start().catch(() => setHasFailed(true));
    return () => scanner.destroy();
  }, []);

  if (hasFailed)
    return (
      <Alert severity="warning">
        The camera is not available. Allow it in the browser’s settings, or type the code.
      </Alert>
    );
  return (
    <video ref={videoRef} aria-label="Camera" muted style={{ width: '100%', borderRadius: 10 }} />
  );
}
