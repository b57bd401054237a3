import type {BrowserContext} from '@playwright/test';

/** Chromium's software renderer prints these for any WebGL canvas. */
const RENDERER_PATTERNS = [/GPU stall due to ReadPixels/, /software WebGL has been deprecated/];

/** The duration wheel asks for the native animation driver, which only a phone has. */
const NATIVE_DRIVER_PATTERN = /^Animated: `useNativeDriver` is not supported/;

/** Collects the console errors, console warnings and uncaught exceptions of a test's pages. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...RENDERER_PATTERNS, NATIVE_DRIVER_PATTERN];

  watchContext(context: BrowserContext): void {
    context.on('weberror', (webError) => this.messages.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** For a failure that the test causes: Chromium logs each refused call and offline request. */
  allowMessages(...patterns: RegExp[]): void {
    this.allowedPatterns.push(...patterns);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}
