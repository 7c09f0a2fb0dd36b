import type { ServerModule } from '../../server-module';

export const mergeFightersUseCase: ServerModule = {};
