const DEVELOPMENT_DIRECTORY_PATTERN = /^\/?(dev|tests|benchmarks)\//;

/** `sources` are relative to the repository root; Metro writes them with a leading slash. */
export function assertProductionSources(bundleName: string, sources: string[]): void {
  const developmentSources = sources.filter((source) => DEVELOPMENT_DIRECTORY_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${bundleName} bundle holds development files: ${developmentSources.join(', ')}`,
    );
  }
}
