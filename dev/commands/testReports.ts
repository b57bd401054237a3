import {readFile} from 'node:fs/promises';

import {z} from 'zod';

export const RESULTS_DIRECTORY = 'test-results';
export const JEST_REPORT = `${RESULTS_DIRECTORY}/jest.json`;
const PLAYWRIGHT_REPORT = `${RESULTS_DIRECTORY}/playwright.json`;

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

const jestReportSchema = z.object({
  numPassedTests: z.number(),
  numFailedTests: z.number(),
  numRuntimeErrorTestSuites: z.number(),
});

const playwrightReportSchema = z.object({
  stats: z.object({expected: z.number(), unexpected: z.number()}),
  errors: z.array(z.unknown()),
});

async function readJson(file: string): Promise<unknown> {
  return JSON.parse(await readFile(file, 'utf8'));
}

/** A file that fails to load counts as one failure. */
export async function readJestCounts(): Promise<TestCounts> {
  const report = jestReportSchema.parse(await readJson(JEST_REPORT));
  return {
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

export async function readPlaywrightCounts(): Promise<TestCounts> {
  const {stats, errors} = playwrightReportSchema.parse(await readJson(PLAYWRIGHT_REPORT));
  return {passedCount: stats.expected, failedCount: stats.unexpected + errors.length};
}
