import { EventEmitter } from 'node:events';
import type { ClientEvents, ErrorResponse, ServerEvents } from '@/api/schema';

type EventName = keyof ClientEvents;
type Payload<Name extends EventName> = ClientEvents[Name]['payload'];

const handlers = new Map<EventName, (payload: never) => unknown>();
let emittedEvents: { name: EventName; payload: unknown }[] = [];
let currentSocket: FakeSocket | undefined;

/** The part of socket.io-client's Socket that the app uses. */
class FakeSocket {
  connected = false;
  active = false;
  readonly emitter = new EventEmitter();
  private readonly pendingRejections: ((error: Error) => void)[] = [];

  on(name: string, listener: (...parameters: unknown[]) => void): this {
    this.emitter.on(name, listener);
    return this;
  }

  off(): this {
    this.emitter.removeAllListeners();
    return this;
  }

  connect(): this {
    this.active = true;
    setTimeout(() => {
      if (!this.active || this.connected) return;
      this.connected = true;
      this.emitter.emit('connect');
    });
    return this;
  }

  disconnect(): this {
    const wasConnected = this.connected;
    this.active = false;
    this.connected = false;
    for (const reject of this.pendingRejections.splice(0)) reject(new Error('Socket disconnected'));
    if (wasConnected) this.emitter.emit('disconnect', 'io client disconnect');
    return this;
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: async (name: EventName, payload: never): Promise<unknown> => {
        emittedEvents.push({ name, payload });
        const handler = handlers.get(name);
        if (handler) return handler(payload);
        return new Promise((_, reject) => {
          this.pendingRejections.push(reject);
          setTimeout(
            reject,
            timeoutMs,
            new Error(`${name} was not acknowledged within ${timeoutMs} ms`),
          );
        });
      },
    };
  }
}

/** Replaces io of socket.io-client. */
export function createFakeSocket(): FakeSocket {
  currentSocket = new FakeSocket().connect();
  return currentSocket;
}

export const fakeSocketServer = {
  /** An event without a handler is never acknowledged. */
  setHandler<Name extends EventName>(
    name: Name,
    getAcknowledgement: (payload: Payload<Name>) => ClientEvents[Name]['result'] | ErrorResponse,
  ): void {
    handlers.set(name, getAcknowledgement);
  },

  getPayloads<Name extends EventName>(name: Name): Payload<Name>[] {
    return emittedEvents
      .filter((event) => event.name === name)
      .map((event) => event.payload as Payload<Name>);
  },

  emitEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    if (!currentSocket?.connected) throw new Error(`No socket is connected to receive ${name}`);
    currentSocket.emitter.emit(name, payload);
  },
};

export function resetFakeSocket(): void {
  handlers.clear();
  emittedEvents = [];
  currentSocket = undefined;
}
