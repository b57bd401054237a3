import type {Clock} from '@sillage/domain/clock';

export const TEST_NOW = new Date('2027-03-01T09:00:00Z');

export class TestClock implements Clock {
  private now = TEST_NOW;

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date): void {
    this.now = now;
  }
}
