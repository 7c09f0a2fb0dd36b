import { type ApiClient, createPlaybackSession, type PlaybackOptions } from '@combat/contract';
import { parse, setOptions, type types } from 'hls-parser';

setOptions({ strictMode: true });

async function fetchPlaylist(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Playlist request failed with status ${response.status}`);
  return parse(await response.text());
}

export async function fetchStatus(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

export async function fetchMediaPlaylist(url: string) {
  const playlist = (await fetchPlaylist(url)) as types.MediaPlaylist;
  return { ...playlist, segmentUrls: playlist.segments.map(({ uri }) => new URL(uri, url).href) };
}

/** Opens a playback session and its multivariant playlist, as a player does. */
export async function startPlayback(viewer: ApiClient, videoId: string, body?: PlaybackOptions) {
  const session = await viewer.call(createPlaybackSession, { params: { id: videoId }, body });
  const { variants } = (await fetchPlaylist(session.hlsUrl)) as types.MasterPlaylist;
  const playlistUrls = variants.map(({ uri }) => new URL(uri, session.hlsUrl).href);
  return {
    ...session,
    variants,
    playlistUrls,
    /** The status of the next playlist reload. */
    fetchStatus: (init?: RequestInit) => fetchStatus(playlistUrls[0], init),
    fetchSegmentStatus: (sequence: number) =>
      fetchStatus(new URL(`${sequence}.ts`, playlistUrls[0]).href),
    fetchPlaylist: () => fetchMediaPlaylist(playlistUrls[0]),
  };
}
