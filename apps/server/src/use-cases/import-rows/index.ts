import type { ServerModule } from '../../server-module';
import { loadBundledCities } from './bundled-cities';
import { runImportJob } from './console/import-job';
import { deleteExpiredImports } from './console/repository';
import { registerImportRoutes } from './console/routes';

export { enqueueBundledCities, loadLargeCities } from './bundled-cities';
export { readImportFile } from './files/import-file';
export { type ImportRequest, importRows } from './import-rows';

export const importRowsUseCase: ServerModule = {
  registerRoutes: registerImportRoutes,
  jobs: {
    runImport: ({ database }, payload, { isLastAttempt }) =>
      runImportJob(database, payload, isLastAttempt),
    deleteExpiredImports: ({ database }) => deleteExpiredImports(database),
    loadBundledCities: ({ database }, _payload, { abortSignal }) =>
      loadBundledCities(database, abortSignal),
  },
  schedules: { deleteExpiredImports: '17 * * * *' },
};
