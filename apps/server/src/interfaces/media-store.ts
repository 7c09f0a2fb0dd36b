/** Stores immutable files under slash-separated keys. */
export interface MediaStore {
  putObject(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when `key` is absent. */
  getObject(key: string): Promise<Buffer | undefined>;
  /** Deletes every object whose key starts with `<directory>/`. */
  deleteDirectory(directory: string): Promise<void>;
}
