import path from 'node:path';

/**
 * Converts a source map's `sources` to paths from the repository root. Metro writes them from the
 * workspace root with a leading slash; esbuild and Vite write them relative to the map.
 */
export function listRepositorySources(sources: string[], mapDirectory: string): string[] {
  return sources.map((source) =>
    source.startsWith('/')
      ? source.slice(1)
      : path.relative('.', path.resolve(mapDirectory, source)).replaceAll(path.sep, '/'),
  );
}

export function findDevelopmentSources(repositorySources: string[]): string[] {
  return repositorySources.filter((source) => /^(dev|test)\//.test(source));
}
