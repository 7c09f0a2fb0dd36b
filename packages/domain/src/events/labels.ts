import { getFamilyName } from '../fighters';
import type {
  Discipline,
  EventStatus,
  ResultMethod,
  SegmentChannel,
  SegmentKind,
} from './event-types';

/** `unknown` is how an installed app reads a value that a later server added. */
type Labels<Value extends string> = Record<Value | 'unknown', string>;

export const DISCIPLINE_LABELS: Labels<Discipline> = {
  mma: 'MMA',
  kickboxing: 'Kickboxing',
  grappling: 'Grappling',
  unknown: 'Combat sports',
};

export const EVENT_STATUS_LABELS: Labels<EventStatus> = {
  scheduled: 'Scheduled',
  live: 'Live',
  completed: 'Finished',
  cancelled: 'Cancelled',
  unknown: 'To be confirmed',
};

export const SEGMENT_KIND_LABELS: Labels<SegmentKind> = {
  early_prelims: 'Early prelims',
  prelims: 'Prelims',
  main: 'Main card',
  unknown: 'More bouts',
};

export const SEGMENT_CHANNEL_LABELS: Labels<SegmentChannel> = {
  subscription: 'Subscription',
  ppv: 'Pay-per-view',
  tv: 'TV',
  unknown: 'Broadcast',
};

export const RESULT_METHOD_LABELS: Labels<ResultMethod> = {
  ko_tko: 'KO/TKO',
  submission: 'Submission',
  decision: 'Decision',
  disqualification: 'Disqualification',
  draw: 'Draw',
  no_contest: 'No contest',
  unknown: 'Other method',
};

/** A TV segment shows its broadcaster's name. */
export function formatSegmentChannel(segment: {
  channel: SegmentChannel | 'unknown';
  broadcasterName: string | null;
}): string {
  const broadcasterName = segment.channel === 'tv' ? segment.broadcasterName : null;
  return broadcasterName ?? SEGMENT_CHANNEL_LABELS[segment.channel];
}

/** Joins the parts that are present: "Sat 23 Jan · Warsaw". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Vistula Arena, Warsaw". Empty when neither is known. */
export function formatEventLocation(event: { venue: string | null; city: string | null }): string {
  return [event.venue, event.city].filter(Boolean).join(', ');
}

/** "Volkova vs Reyes" */
export function formatMatchup(redName: string, blueName: string | null | undefined): string {
  return `${getFamilyName(redName)} vs ${blueName ? getFamilyName(blueName) : 'TBA'}`;
}

interface BoutClass {
  weightClass: string | null;
  isTitleBout: boolean;
}

/** "Flyweight" or "Flyweight title". */
export function formatBoutClass({ weightClass, isTitleBout }: BoutClass): string | null {
  if (!isTitleBout) return weightClass;
  return weightClass ? `${weightClass} title` : 'Title bout';
}

interface EventTitles {
  /** "Ironclad 88". Null when the headline is the event's whole name. */
  overline: string | null;
  /** "Volkova vs Reyes" */
  headline: string;
}

/** A name such as "Ironclad 88: Homecoming" has its own headline; any other gets the main event's. */
export function getEventTitles(event: {
  name: string;
  mainBout: { redName: string; blueName: string | null } | null;
}): EventTitles {
  const [, series, subtitle] = /^(.+?):\s+(.+)$/s.exec(event.name) ?? [];
  if (series && subtitle) return { overline: series, headline: subtitle };
  const { name, mainBout } = event;
  return mainBout
    ? { overline: name, headline: formatMatchup(mainBout.redName, mainBout.blueName) }
    : { overline: null, headline: name };
}
