/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads an environment as CommonJS. */
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('undici');

/** Exposes Node's network APIs, which jest-expo replaces with stubs, as `nodeGlobals`. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, AbortController, WebSocket };
  }
};
