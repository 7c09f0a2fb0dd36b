export * from './playback-rules';
export * from './video-access';
export * from './video-ranges';
