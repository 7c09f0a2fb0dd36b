import { type FightEvent, fightEventSchema } from '@combat/contract';
import { findLiveBout, findNextBout, formatMatchup } from '@combat/domain';
import type { Database, Transaction } from '@combat/server/database/connection';
import { createNotFoundError } from '@combat/server/http/errors';
import { html } from '@combat/server/http/html';
import * as events from '@combat/server/modules/events';
import { changeEvent } from '@combat/server/use-cases/edit-event';

import { createDemoResult } from '../demo/seed-events';
import type { Sandbox } from './sandbox';

interface FightNightStep {
  label: string;
  write: (transaction: Transaction, event: events.LockedEvent) => Promise<void>;
}

/** Stands in for the staff at the arena, through the same writes as the console. */
export function createFightNightSandbox(): Sandbox {
  return {
    title: 'Fight night',

    registerRoutes(scope, { database, changes }) {
      scope.post(
        '/fight-night/steps',
        { config: { access: 'public' } },
        async (_request, reply) => {
          const event = await findCurrentEvent(database);
          if (!event) throw createNotFoundError('event');
          const { write } = getNextStep(event);
          await database
            .transaction()
            .execute((transaction) =>
              changeEvent(transaction, event.id, (lockedEvent) => write(transaction, lockedEvent)),
            );
          await changes.flush();
          return reply.code(204).send();
        },
      );
    },

    async renderPanel({ database }) {
      const event = await findCurrentEvent(database);
      if (!event) return html`<p>No event is live or scheduled. Create one in the console.</p>`;
      const resultCount = event.bouts.filter((bout) => bout.result).length;
      return html`
        <p>
          <a href="/events/${event.id}" target="_blank">${event.name}</a> has ${resultCount} of
          ${event.bouts.length} results. Open it in another window, make picks and switch on alerts,
          then play it bout by bout.
        </p>
        <form method="post" action="/dev/fight-night/steps">
          <button>${getNextStep(event).label}</button>
        </form>
      `;
    },
  };
}

/** The live event, or else the next scheduled one. */
async function findCurrentEvent(database: Database): Promise<FightEvent | undefined> {
  const event = await database
    .selectFrom('events')
    .select('id')
    .where('status', 'in', ['scheduled', 'live'])
    .orderBy('status', 'desc')
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  return event && fightEventSchema.parse(await events.loadFightEvent(database, event.id));
}

function getNextStep({ bouts }: FightEvent): FightNightStep {
  const bout = findLiveBout(bouts) ?? findNextBout(bouts);
  if (!bout) {
    return {
      label: 'Finish the event',
      write: (transaction, event) => events.setEventStatus(transaction, event, 'completed'),
    };
  }
  const matchup = formatMatchup(bout.redFighter.name, bout.blueFighter?.name);
  if (bout.status === 'scheduled') {
    return {
      label: `Start ${matchup}`,
      write: (transaction, event) => events.startBout(transaction, event, bout.id),
    };
  }
  return {
    label: `Post a result for ${matchup}`,
    write: (transaction, event) =>
      events.postBoutResult(
        transaction,
        event,
        bout.id,
        createDemoResult(bout, event.discipline, bout.id),
      ),
  };
}
