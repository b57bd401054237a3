import {REPORT_REASONS, type ReportReason} from '@sillage/domain/safety/report';
import {idSchema} from '@sillage/domain/validation/fieldSchemas';
import {z} from 'zod';

import {deleteAccount} from '../account/deleteAccount';
import {getTombstonesRef} from '../account/tombstones';
import type {Dependencies} from '../Dependencies';
import {disableAccount} from './disableAccount';
import {hideContent} from './hideContent';
import {closeReport, getReport, listOpenReports} from './reports';

type ModerationDependencies = Pick<Dependencies, 'clock' | 'mailer'>;

const LIST_MAX_COUNT = 100;

const USAGE = `Usage: npm run moderate -- COMMAND
  list                        print the ${LIST_MAX_COUNT} oldest open reports
  hide REPORT_ID [REASON]     hide the reported activity, group or message
  dismiss REPORT_ID           close the report without action
  disable REPORT_ID [REASON]  disable the account of the reported member or author
  erase USER_ID               erase the data of a disabled account
REASON is one of ${REPORT_REASONS.join(', ')}; the default is the report's.`;

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['hide', 'disable']), idSchema, z.enum(REPORT_REASONS).optional()]),
  z.tuple([z.enum(['dismiss', 'erase']), idSchema]),
]);

/** Members' text is printed to a terminal, and `JSON.stringify` escapes only C0 control codes. */
function escapeC1Controls(json: string): string {
  return json.replace(
    /[\u0080-\u009F]/g,
    (control) => `\\u00${control.charCodeAt(0).toString(16)}`,
  );
}

async function formatOpenReports(): Promise<string> {
  const reports = await listOpenReports(LIST_MAX_COUNT);
  return reports.length > 0
    ? escapeC1Controls(JSON.stringify(reports, null, 2))
    : 'No open reports.';
}

async function hideTarget(
  dependencies: ModerationDependencies,
  reportId: string,
  reason?: ReportReason,
): Promise<string> {
  const report = await getReport(reportId);
  await hideContent(dependencies, report.target, reason ?? report.reason);
  await closeReport(report, 'upheld');
  return `The ${report.target.type} of report ${reportId} is hidden.`;
}

async function disableAuthor(
  dependencies: ModerationDependencies,
  reportId: string,
  reason?: ReportReason,
): Promise<string> {
  const report = await getReport(reportId);
  if (report.authorId === null) {
    throw new Error(`reports/${reportId} has no authorId: the account is deleted`);
  }
  await disableAccount(dependencies, report.authorId, reason ?? report.reason);
  await closeReport(report, 'upheld');
  return `Account ${report.authorId} is disabled.`;
}

async function dismissReport(reportId: string): Promise<string> {
  await closeReport(await getReport(reportId), 'dismissed');
  return `Report ${reportId} is dismissed.`;
}

/** Requires a tombstone, so that a wrong uid cannot erase an active account. */
async function eraseDisabledAccount(
  dependencies: ModerationDependencies,
  uid: string,
): Promise<string> {
  const tombstone = await getTombstonesRef().doc(uid).get();
  if (!tombstone.exists) {
    throw new Error(`Account ${uid} is not disabled`);
  }
  await deleteAccount(dependencies, {uid}, {shouldEraseMessages: true});
  return `Account ${uid} is erased.`;
}

/** Resolves to the text to print. */
export async function runModerationCommand(
  dependencies: ModerationDependencies,
  commandArguments: string[],
): Promise<string> {
  const {data: command} = argumentsSchema.safeParse(commandArguments);
  switch (command?.[0]) {
    case 'list':
      return formatOpenReports();
    case 'hide':
      return hideTarget(dependencies, command[1], command[2]);
    case 'disable':
      return disableAuthor(dependencies, command[1], command[2]);
    case 'dismiss':
      return dismissReport(command[1]);
    case 'erase':
      return eraseDisabledAccount(dependencies, command[1]);
    case undefined:
      throw new Error(USAGE);
  }
}
