import {getApp} from 'firebase-admin/app';
import {z} from 'zod';

const resultsSchema = z.array(
  z.object({document: z.object({name: z.string(), fields: z.unknown()}).optional()}),
);

/** Every document of the test's project, by path. The Admin SDK has no query over all of them. */
export async function readDatabase(): Promise<Record<string, unknown>> {
  const root = `projects/${getApp().options.projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: {authorization: 'Bearer owner', 'content-type': 'application/json'},
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  const documents = resultsSchema.parse(await response.json()).flatMap((row) => row.document ?? []);
  return Object.fromEntries(
    documents.map(({name, fields}) => [name.slice(root.length + 1), fields]),
  );
}
