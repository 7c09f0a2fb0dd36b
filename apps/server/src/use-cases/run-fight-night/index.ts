import type { ServerModule } from '../../server-module';

export const runFightNightUseCase: ServerModule = {};
