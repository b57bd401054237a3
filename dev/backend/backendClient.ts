import type {SentPush} from '@dev/fakes/FakePushSender';

import {EMULATOR_HUB_URL, FUNCTIONS_URL, INBOX_URL} from './endpoints';

async function sendRequest(url: string, method = 'GET'): Promise<Response> {
  const response = await fetch(url, {method});
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** The CLI reports that it is ready even if the functions failed to load: see firebase-debug.log. */
export async function checkFunctionsHealth(): Promise<void> {
  await sendRequest(`${FUNCTIONS_URL}/checkHealth`);
}

/** The mail has arrived by the time `requestSignInCode` resolves. */
export async function getSignInCode(email: string): Promise<string> {
  const response = await sendRequest(`${INBOX_URL}/code?email=${encodeURIComponent(email)}`);
  return response.text();
}

export async function listSentPushes(userId: string): Promise<SentPush[]> {
  const response = await sendRequest(`${FUNCTIONS_URL}/listSentPushes?userId=${userId}`);
  return response.json();
}

export async function runScheduledJobs(): Promise<void> {
  await sendRequest(`${FUNCTIONS_URL}/runScheduledJobs`, 'POST');
}

/** Firestore writes made by `action` fire no trigger. */
export async function runWithoutTriggers(action: () => Promise<void>): Promise<void> {
  await sendRequest(`${EMULATOR_HUB_URL}/functions/disableBackgroundTriggers`, 'PUT');
  try {
    await action();
  } finally {
    await sendRequest(`${EMULATOR_HUB_URL}/functions/enableBackgroundTriggers`, 'PUT');
    await checkFunctionsHealth();
  }
}
