const OPENED = 1;
const DONE = 4;

/** Node has no XMLHttpRequest. This is the part that Firestore's transactions and counts use. */
export class FetchXmlHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;
  private method = 'GET';
  private url = '';
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
    this.readyState = OPENED;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  async send(body: string): Promise<void> {
    try {
      const response = await fetch(this.url, {method: this.method, headers: this.headers, body});
      this.responseText = await response.text();
      this.status = response.status;
    } catch {
      // XMLHttpRequest reports a network error as status 0.
      this.status = 0;
    }
    this.readyState = DONE;
    this.onreadystatechange?.();
  }

  abort(): void {
    this.onreadystatechange = null;
  }
}
