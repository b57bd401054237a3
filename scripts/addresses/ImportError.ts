/** A fault in an input file. The message is complete without a stack trace. */
export class ImportError extends Error {
  constructor(filePath: string, lineNumber: number | undefined, reason: string) {
    super(`${filePath}${lineNumber === undefined ? '' : `, line ${lineNumber}`}: ${reason}`);
    this.name = 'ImportError';
  }
}
