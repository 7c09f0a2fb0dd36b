export { type EncodedMediaSegment, encodeMediaSegments } from './encode-media-segments';
export { type EncodingOptions, FIRST_FRAME_TIMESTAMP, formatOptions } from './ffmpeg-arguments';
export { type LadderRendition, planLadder } from './ladder';
export { probeSource } from './probe-source';
export { findMissingPrograms, ProgramExitError, startProgram } from './programs';
export type { SourceFormat } from './source-format';
export { storeMediaSegment } from './store-media-segment';
