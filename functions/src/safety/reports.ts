import {reportReasonSchema, reportTargetSchema} from '@sillage/domain/safety/report';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import type {CollectionReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';

/** `reports/{id}`, for the operator only. Account deletion sets the nullable fields to null. */
const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string().nullable(),
  target: reportTargetSchema,
  /** The organiser, group admin, sender or reported member. */
  authorId: z.string().nullable(),
  /** A copy, so that a later edit does not remove the evidence. */
  reportedText: z.string().nullable(),
  reason: reportReasonSchema,
  comment: z.string().nullable(),
  status: z.enum(['open', 'upheld', 'dismissed']),
  createdAt: storedDateSchema,
});
export type Report = z.infer<typeof reportSchema>;

export function getReportsRef(): CollectionReference<Report> {
  return getCollection('reports', reportSchema);
}

export async function getReport(reportId: string): Promise<Report> {
  const report = (await getReportsRef().doc(reportId).get()).data();
  if (!report) {
    throw new Error(`reports/${reportId} does not exist`);
  }
  return report;
}

/** Oldest first. */
export async function listOpenReports(maxCount: number): Promise<Report[]> {
  const {docs} = await getReportsRef()
    .where('status', '==', 'open')
    .orderBy('createdAt')
    .limit(maxCount)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

export async function closeReport({id}: Report, status: 'upheld' | 'dismissed'): Promise<void> {
  await getReportsRef().doc(id).update({status});
}
