const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Jest's copy of `process.env` does not reach the real clock. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
