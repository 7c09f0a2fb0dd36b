import * as api from '@combat/contract';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { deleteSession } from './sessions';
import { completeSignIn, sendSignInCode } from './sign-in';
import { getUser, setDisplayName } from './users';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.register(api.requestSignInCode, ({ body }) => sendSignInCode(context, body));
  router.register(api.createSession, ({ body }) => completeSignIn(context, body));
  router.register(api.deleteSession, ({ session }) => deleteSession(database, session));
  router.register(api.getMe, ({ session }) => getUser(database, session.userId));
  router.register(api.updateMe, async ({ session, body }) => {
    await setDisplayName(database, session.userId, body.displayName);
    return getUser(database, session.userId);
  });
}
