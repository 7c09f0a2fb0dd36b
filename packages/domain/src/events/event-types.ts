export const DISCIPLINES = ['mma', 'kickboxing', 'grappling'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const EVENT_STATUSES = ['scheduled', 'live', 'completed', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** In broadcast order. */
export const SEGMENT_KINDS = ['early_prelims', 'prelims', 'main'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export const SEGMENT_CHANNELS = ['subscription', 'ppv', 'tv'] as const;
export type SegmentChannel = (typeof SEGMENT_CHANNELS)[number];

export const BOUT_STATUSES = ['scheduled', 'live', 'completed', 'cancelled'] as const;
export type BoutStatus = (typeof BOUT_STATUSES)[number];

export const RESULT_METHODS = [
  'ko_tko',
  'submission',
  'decision',
  'disqualification',
  'draw',
  'no_contest',
] as const;
export type ResultMethod = (typeof RESULT_METHODS)[number];

export const EVENT_PERIODS = ['upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export const CORNERS = ['red', 'blue'] as const;
export type Corner = (typeof CORNERS)[number];
