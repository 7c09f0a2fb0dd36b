import type { Bout, FighterSummary, FightEvent } from '@combat/contract';
import {
  addMs,
  DAY_MS,
  formatBoutResult,
  formatEventLocation,
  formatMatchup,
  getFamilyName,
  HOUR_MS,
  MINUTE_MS,
} from '@combat/domain';

import type { SceneName } from '../artwork';
import { getCyclicItem } from '../random';
import { isWomensDivision } from '../seed-fighters/roster';

interface Story {
  title: string;
  tag: string;
  publishedAt: Date;
  /** The default is the event's poster. */
  image?: [scene: SceneName, variationIndex: number];
  isBreaking?: boolean;
  containsResults?: boolean;
  /** Markdown paragraphs. */
  blocks: string[];
}

interface Coverage {
  event: FightEvent;
  mainBout: Bout;
  red: FighterSummary;
  blue: FighterSummary;
  arenaImageUrl: string;
  /** Selects the wording, so that neighbouring stories differ. */
  eventIndex: number;
  now: Date;
}

const WINNER_QUOTES = [
  'We drilled that exact position for nine weeks. When it appeared I almost laughed.',
  'I heard my corner say thirty seconds and I thought: that’s plenty.',
  'I’m going to eat something terrible, sleep for two days, and then I want a name.',
  'People see one night. They don’t see the six a.m. bus to the gym.',
];

const CHALLENGE_QUOTES = [
  'They sent the contract at noon. I had signed it by five past.',
  'I have watched every round there is to watch. I like what I found.',
  'Respect before, respect after. In between, no promises.',
];

export function writeEventStories(coverage: Coverage): Story[] {
  switch (coverage.event.status) {
    case 'completed':
      return [writeReport(coverage)];
    case 'live':
      return [writeLiveResults(coverage), writeWeighIn(coverage), writeInterview(coverage)];
    case 'cancelled':
      return [writeCancellation(coverage)];
    default:
      return [writeAnnouncement(coverage)];
  }
}

function writeReport({ event, mainBout, red, blue, eventIndex }: Coverage): Story {
  const [winner, loser] = mainBout.result?.winnerId === blue.id ? [blue, red] : [red, blue];
  const [winnerName, loserName] = [getFamilyName(winner.name), getFamilyName(loser.name)];
  const accounts: Partial<Record<string, [verb: string, sentence: string]>> = {
    ko_tko: [
      'stops',
      `${winnerName} spent the early exchanges measuring the distance, and needed only one opening.`,
    ],
    submission: [
      'submits',
      `${loserName} won the first scramble, and never got out of the second.`,
    ],
    decision: [
      'outpoints',
      `${loserName} had the louder moments, but ${winnerName} had more of them that counted.`,
    ],
  };
  const account = accounts[mainBout.result?.method ?? ''];
  return {
    title: account
      ? `${winnerName} ${account[0]} ${loserName} ${mainBout.isTitleBout ? 'to keep the title' : `in ${event.city}`}`
      : `Unfinished business for ${winnerName} and ${loserName}`,
    tag: 'Results',
    publishedAt: addMs(event.startsAt, 5 * HOUR_MS),
    containsResults: true,
    blocks: [
      ...(account
        ? [
            `${winner.name} beat ${loser.name} in the main event of ${event.name}. ${account[1]}`,
            `> “${getCyclicItem(WINNER_QUOTES, eventIndex)}”`,
          ]
        : [
            `The main event of ${event.name} settled nothing, and both corners asked for a rematch before leaving the cage.`,
          ]),
      '## Full results',
      formatResults(event),
    ],
  };
}

function writeLiveResults({ event, red, blue, now }: Coverage): Story {
  return {
    title: `${event.name}: the results so far`,
    tag: 'Results',
    publishedAt: addMs(now, -12 * MINUTE_MS),
    image: ['arena', 0],
    containsResults: true,
    blocks: [
      `The seats filled early at ${event.venue}, and the undercard has repaid everyone who came on time.`,
      formatResults(event),
      `${formatMatchup(red.name, blue.name)} closes the night. [Follow the card live](/events/${event.id}).`,
    ],
  };
}

function writeWeighIn({ event, mainBout, red, blue, arenaImageUrl, now }: Coverage): Story {
  return {
    title: `Both headliners make weight in ${event.city}`,
    tag: 'Weigh-ins',
    publishedAt: addMs(now, -9 * HOUR_MS),
    image: ['weighIn', isWomensDivision(mainBout.weightClass) ? 2 : 0],
    blocks: [
      `The main event of ${event.name} is official. **${red.name}** was first to the scale and **${blue.name}** last, with eleven minutes of the window to spare.`,
      'Their face-off lasted long enough for the photographers to lower their cameras. Neither spoke, and neither offered a hand.',
      `![${event.venue} during the final lighting check](${arenaImageUrl})`,
      '## A full card',
      `All ${event.bouts.length} bouts go ahead. The early prelims air only on the subscription, and the [fight card](/events/${event.id}) has each start time in your own time zone.`,
    ],
  };
}

function writeInterview({ event, mainBout, red, blue, now }: Coverage): Story {
  return {
    title: `${getFamilyName(blue.name)}: “I have been ready for this since I was twelve”`,
    tag: 'Interview',
    publishedAt: addMs(now, -14 * HOUR_MS),
    image: [isWomensDivision(mainBout.weightClass) ? 'femaleSolo' : 'solo', 3],
    blocks: [
      `${blue.name} met us in a hotel corridor in ${event.city}, between a last training session and a very small dinner.`,
      '**Does a main event change how you prepare?**',
      'It adds ten minutes, so we added a hill. I hate that hill. I think about it whenever somebody tells me I might get tired.',
      `**What does ${red.name} do best?**`,
      'Makes you wait. You stand there admiring the footwork and suddenly you are two rounds down. I don’t intend to be a good audience.',
      '**How does it end?**',
      'Late. Tell people not to leave for the car park.',
    ],
  };
}

function writeAnnouncement({
  event,
  mainBout,
  red,
  blue,
  arenaImageUrl,
  eventIndex,
  now,
}: Coverage): Story {
  const [redName, blueName] = [getFamilyName(red.name), getFamilyName(blue.name)];
  const daysAway = (Date.parse(event.startsAt) - now.getTime()) / DAY_MS;
  const isBreaking = mainBout.isTitleBout && daysAway < 7;
  const titles = [
    `${redName} meets ${blueName} at ${event.name}`,
    `${event.city} gets ${redName} vs ${blueName}`,
    `${redName} and ${blueName} to headline in ${event.city}`,
  ];
  return {
    title: mainBout.isTitleBout
      ? `${redName} to defend the ${mainBout.weightClass?.toLowerCase()} title in ${event.city}`
      : getCyclicItem(titles, eventIndex),
    tag: event.discipline === 'mma' ? 'Fight news' : event.promotion,
    publishedAt: addMs(now, isBreaking ? -4 * MINUTE_MS : -daysAway * 3 * HOUR_MS),
    isBreaking,
    blocks: [
      `**${red.name}** will face **${blue.name}** in the main event of ${event.name} at ${formatEventLocation(event)}. Both fighters have signed, and ${blueName} needed no persuading.`,
      `> “${getCyclicItem(CHALLENGE_QUOTES, eventIndex)}”`,
      `![${formatEventLocation(event)}](${arenaImageUrl})`,
      '## Also on the card',
      event.bouts
        .slice(1, 5)
        .map(
          (bout) =>
            `- ${bout.redFighter.name} vs ${bout.blueFighter?.name ?? 'an opponent to be named'}`,
        )
        .join('\n'),
    ],
  };
}

function writeCancellation({ event, red, blue, now }: Coverage): Story {
  return {
    title: `${event.name} is off after storm damage in ${event.city}`,
    tag: 'Schedule',
    publishedAt: addMs(now, -40 * HOUR_MS),
    image: ['arena', 2],
    blocks: [
      `${event.name} has been cancelled. Engineers found damage to the roof of ${event.venue}, and no other building in the city is free that week.`,
      `Every athlete will be paid in full, and the matchmakers expect to rebook ${formatMatchup(red.name, blue.name)} soon. Tickets will be refunded to the card that paid for them.`,
    ],
  };
}

function formatResults({ bouts }: FightEvent): string {
  const lines = bouts.flatMap(({ result, redFighter, blueFighter }) =>
    result
      ? `- **${formatMatchup(redFighter.name, blueFighter?.name)}:** ${formatBoutResult(result, [redFighter, blueFighter])}`
      : [],
  );
  return lines.join('\n');
}
