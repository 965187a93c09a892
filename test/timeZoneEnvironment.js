const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setTimeZone(name)`. A test cannot assign TZ itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.initialTimeZone;
    }
  }
};
