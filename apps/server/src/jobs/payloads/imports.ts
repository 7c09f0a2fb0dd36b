export interface ImportJobPayloads {
  /** Previews or applies a file that staff uploaded. */
  runImport: { importId: string; revision: number; isDryRun: boolean; skipsInvalidRows: boolean };
  deleteExpiredImports: object;
  loadBundledCities: object;
}
