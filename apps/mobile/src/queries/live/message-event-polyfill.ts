// partysocket 1.3 constructs a MessageEvent for each message, and React Native 0.86 has a global
// Event but no MessageEvent. Remove this file when either changes.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}

export {};
