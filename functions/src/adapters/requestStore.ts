export interface StoreResponse {
  status: number;
  text: string;
}

/** `timeoutMs` covers the body too, so that a stalled response cannot hold the function. */
export async function requestStore(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<StoreResponse> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  return {status: response.status, text: await response.text()};
}

export function assertSuccess({status, text}: StoreResponse, operation: string): void {
  if (status < 200 || status >= 300) {
    throw new Error(`${operation} returned HTTP ${status}: ${text.slice(0, 200)}`);
  }
}
