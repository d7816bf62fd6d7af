const { TestEnvironment } = require('jest-environment-node');

/** Not UTC, so that a date that passes through UTC fails a test. */
const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

/** A test sees a copy of process.env, so only its environment can change the process timezone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
