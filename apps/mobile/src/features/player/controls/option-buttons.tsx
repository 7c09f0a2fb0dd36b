import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { useToast } from '../../../hooks/use-toast';
import { IconButton } from '../../../ui';
import { AirPlayButton, isPictureInPictureSupported } from '../engine/video-surface';
import { usePlayer, usePlayerState } from '../player-context';

/** Captions, sound, AirPlay and picture-in-picture, as far as the video and the device have them. */
export function OptionButtons(): ReactNode {
  const player = usePlayer();
  const showToast = useToast();
  const isMuted = usePlayerState((state) => state.isMuted);
  const captionTracks = usePlayerState((state) => state.captionTracks);
  const captionLanguage = usePlayerState((state) => state.captionLanguage);
  const captionTrack = captionTracks.find((track) => track.language === captionLanguage);

  function startPictureInPicture(): void {
    player
      .startPictureInPicture()
      .catch(() => showToast('Picture-in-picture isn’t available now.'));
  }

  return (
    <>
      {captionTracks.length > 0 && (
        <IconButton
          icon={captionTrack ? Captions : CaptionsOff}
          label={`Captions: ${captionTrack?.label ?? 'off'}`}
          onPress={() => player.cycleCaptions()}
        />
      )}
      <IconButton
        icon={isMuted ? VolumeOff : Volume}
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => player.toggleMuted()}
      />
      <AirPlayButton />
      {isPictureInPictureSupported() && (
        <IconButton
          icon={PictureInPicture}
          label="Picture-in-picture"
          onPress={startPictureInPicture}
        />
      )}
    </>
  );
}
