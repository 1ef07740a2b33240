const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/;

/** Returns the repository's dev and test files among the `sources` of a source map. */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  return sources.filter(
    (source) => !source.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(source),
  );
}
