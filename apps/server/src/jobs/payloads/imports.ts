export interface ImportJobPayloads {
  runImport: { importId: string };
}
