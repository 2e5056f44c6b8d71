// A test has only a copy of `process.env`, so it cannot change the time zone by itself.
const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  usualZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.usualZone;
    await super.teardown();
  }
};
