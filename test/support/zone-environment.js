const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Inside Jest `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = 'Asia/Colombo') => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone();
  }
};
