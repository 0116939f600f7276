// partysocket constructs a MessageEvent for each received message, and React Native has no global of that name.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, options?: MessageEventInit<unknown>) {
    super(type, options);
    this.data = options?.data ?? null;
  }
}

if (!("MessageEvent" in globalThis)) Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });

export {};
