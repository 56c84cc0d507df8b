const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only code out here can change the time zone. */
module.exports = class extends TestEnvironment {
    async setup() {
        await super.setup();
        this.firstZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    }

    async teardown() {
        process.env.TZ = this.firstZone;
        await super.teardown();
    }
};
