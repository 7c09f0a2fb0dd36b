import type { ServerModule } from '../../server-module';

export const importRowsUseCase: ServerModule = {};
