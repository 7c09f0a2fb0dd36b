import { brand, type Discipline, type SegmentChannel, type SegmentKind } from '@combat/domain';

interface SegmentPlan {
  kind: SegmentKind;
  channel: SegmentChannel;
  /** From the start of the event. */
  offsetMinutes: number;
  boutCount: number;
}

/** Events that share a name and a format, and are numbered from `firstNumber`. */
export interface Series {
  name: string;
  firstNumber: number;
  promotion: string;
  discipline: Discipline;
  /** In broadcast order. */
  segments: SegmentPlan[];
}

export const BROADCASTER_NAME = 'Arena TV';

const OWN_PROMOTION = { promotion: brand.name, discipline: 'mma' } as const;

const UNDERCARD: SegmentPlan[] = [
  { kind: 'early_prelims', channel: 'subscription', offsetMinutes: 0, boutCount: 3 },
  { kind: 'prelims', channel: 'subscription', offsetMinutes: 90, boutCount: 4 },
];

export const NUMBERED_SERIES: Series = {
  ...OWN_PROMOTION,
  name: brand.name,
  firstNumber: 80,
  segments: [...UNDERCARD, { kind: 'main', channel: 'ppv', offsetMinutes: 180, boutCount: 4 }],
};

export const FIGHT_NIGHT_SERIES: Series = {
  ...OWN_PROMOTION,
  name: 'Fight Night',
  firstNumber: 289,
  segments: [
    ...UNDERCARD,
    { kind: 'main', channel: 'subscription', offsetMinutes: 180, boutCount: 3 },
  ],
};

/** At this time the third of the prelims is in progress, and the main card is two hours away. */
export const LIVE_ELAPSED_MINUTES = 135;

export const LIVE_SERIES: Series = {
  ...FIGHT_NIGHT_SERIES,
  segments: [...UNDERCARD, { kind: 'main', channel: 'ppv', offsetMinutes: 255, boutCount: 5 }],
};

export const PROSPECT_SERIES: Series = {
  ...OWN_PROMOTION,
  name: `${brand.name} Rising`,
  firstNumber: 14,
  segments: [...UNDERCARD, { kind: 'main', channel: 'tv', offsetMinutes: 180, boutCount: 3 }],
};

export const KICKBOXING_SERIES: Series = {
  name: 'North Kickboxing',
  firstNumber: 39,
  promotion: 'North Kickboxing',
  discipline: 'kickboxing',
  segments: [{ kind: 'main', channel: 'subscription', offsetMinutes: 0, boutCount: 4 }],
};

export const GRAPPLING_SERIES: Series = {
  ...KICKBOXING_SERIES,
  name: 'Meridian Invitational',
  firstNumber: 15,
  promotion: 'Meridian Grappling',
  discipline: 'grappling',
};

/** An event's number selects its host. The arenas are fictional. */
export const HOSTS = [
  { venue: 'Vistula Arena', city: 'Warsaw', timeZone: 'Europe/Warsaw' },
  { venue: 'Mojave Garden', city: 'Las Vegas', timeZone: 'America/Los_Angeles' },
  { venue: 'Ginásio Guanabara', city: 'Rio de Janeiro', timeZone: 'America/Sao_Paulo' },
  { venue: 'Liffey Hall', city: 'Dublin', timeZone: 'Europe/Dublin' },
  { venue: 'Pavilhão do Tejo', city: 'Lisbon', timeZone: 'Europe/Lisbon' },
  { venue: 'Yodo Dome', city: 'Osaka', timeZone: 'Asia/Tokyo' },
  { venue: 'Amstel Hal', city: 'Amsterdam', timeZone: 'Europe/Amsterdam' },
  { venue: 'Docklands Forum', city: 'London', timeZone: 'Europe/London' },
  { venue: 'Mälaren Arena', city: 'Stockholm', timeZone: 'Europe/Stockholm' },
  { venue: 'Spreehalle', city: 'Berlin', timeZone: 'Europe/Berlin' },
  { venue: 'Lakeshore Pavilion', city: 'Chicago', timeZone: 'America/Chicago' },
];
