import type { ServerModule } from '../../server-module';
import { registerAdminRoutes } from './admin-routes';
import { registerAccountRoutes } from './routes';
import { deleteExpiredSessions } from './sessions';
import { deleteExpiredChallenges } from './sign-in-challenges';

export { createSession, createSessionReader } from './sessions';
export { createStaffChallenge } from './sign-in';
export { deleteUser, setStaffRole, upsertUser } from './users';

export const accountsModule: ServerModule = {
  registerRoutes(router, context) {
    registerAccountRoutes(router, context);
    registerAdminRoutes(router, context);
  },
  jobs: {
    async deleteExpiredSignIns({ database }) {
      await deleteExpiredSessions(database);
      await deleteExpiredChallenges(database);
    },
  },
  schedules: { deleteExpiredSignIns: '*/10 * * * *' },
};
