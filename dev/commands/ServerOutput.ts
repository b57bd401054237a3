import type {ChildProcess} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';

/** The Firebase CLI's banner and routine notices. firebase-debug.log keeps every line. */
const NOISE_PATTERN =
  /^\s*$|^[┌│├└]|Emulator Hub host|reserved ports|Issues\? Report|Java version|outdated version|Using node@|Serving at port|Debugger listening|docs\/inspector|Callable request verification passed|Cloud Functions triggers|SIGINT/;

/** Holds a server's start-up output back, and forwards what it prints once ready. */
export class ServerOutput {
  private readonly events = new EventEmitter();
  private readonly startLog: string[] = [];
  private isReady = false;

  constructor(
    {stdout, stderr}: ChildProcess,
    private readonly readyPattern: RegExp,
  ) {
    for (const input of [stdout, stderr].filter((stream) => stream !== null)) {
      createInterface({input}).on('line', (line) =>
        this.handleLine(stripVTControlCharacters(line)),
      );
    }
  }

  async waitUntilReady(): Promise<true> {
    await once(this.events, 'ready');
    return true;
  }

  printStartLog(): void {
    this.startLog.splice(0).forEach((line) => console.error(line));
  }

  private handleLine(line: string): void {
    if (this.isReady) {
      if (!NOISE_PATTERN.test(line)) {
        console.log(line);
      }
    } else if (this.readyPattern.test(line)) {
      this.isReady = true;
      this.startLog.length = 0;
      this.events.emit('ready');
    } else {
      this.startLog.push(line);
    }
  }
}
