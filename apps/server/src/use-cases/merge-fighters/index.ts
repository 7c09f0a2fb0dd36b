import * as api from '@combat/contract/admin';

import type { ServerModule } from '../../server-module';
import { mergeFighters } from './merge-fighters';

export const mergeFightersUseCase: ServerModule = {
  registerRoutes(router) {
    router.register(api.mergeFighters, ({ transaction, params, body }) =>
      mergeFighters(transaction, { survivorId: params.id, duplicateId: body.duplicateId }),
    );
  },
};
