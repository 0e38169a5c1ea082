const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Adds the global `setTimeZone`, because a test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(initialTimeZone);
    await super.teardown();
  }
};
