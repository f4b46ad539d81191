import { TestEnvironment } from 'jest-environment-node';

declare global {
  /** Takes an IANA name. Defined only in the test files that select this environment. */
  function setTimeZone(timeZone: string): void;
}

/** A test cannot set TZ itself, because Jest gives it a copy of process.env. */
export default class TimeZoneEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private readonly originalTimeZone = process.env.TZ;

  override async setup(): Promise<void> {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  override async teardown(): Promise<void> {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
