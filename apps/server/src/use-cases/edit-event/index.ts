import type { ServerModule } from '../../server-module';

export const editEventUseCase: ServerModule = {};
