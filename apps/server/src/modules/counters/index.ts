import type { ServerModule } from '../../server-module';
import { compactCounters } from './counters';

export { compactCounters, selectCounter } from './counters';

export const countersModule: ServerModule = {
  jobs: { compactCounters: ({ database }) => compactCounters(database) },
  schedules: { compactCounters: '* * * * *' },
};
