const { TestEnvironment } = require("jest-environment-node");

const WEB_GLOBALS = ["fetch", "Request", "Response", "Headers", "ReadableStream", "AbortController", "URL"];

/** Gives tests the real process's time zone and network classes, which Jest's sandbox and the presets hide. */
module.exports = class extends TestEnvironment {
  ownZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.host = {
      web: Object.fromEntries(WEB_GLOBALS.map((name) => [name, globalThis[name]])),
      setTimeZone: (zone) => (process.env.TZ = zone),
    };
  }

  async teardown() {
    if (this.ownZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.ownZone;
    await super.teardown();
  }
};
