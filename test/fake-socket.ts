import { EventEmitter } from 'node:events';
import type { ClientEvents, ErrorResponse, ServerEvents } from '@/api/schema';

type EventName = keyof ClientEvents;
type Payload<Name extends EventName> = ClientEvents[Name]['payload'];

const handlers = new Map<EventName, (payload: never) => unknown>();
let emittedEvents: { name: EventName; payload: unknown }[] = [];
let currentSocket: FakeSocket | undefined;
let isReachable = true;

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
      if (!this.active || this.connected || !isReachable) return;
      this.connected = true;
      this.emitter.emit('connect');
    });
    return this;
  }

  disconnect(): this {
    this.active = false;
    return this.closeConnection('io client disconnect');
  }

  closeConnection(reason: string): this {
    const wasConnected = this.connected;
    this.connected = false;
    for (const reject of this.pendingRejections.splice(0)) reject(new Error('Socket disconnected'));
    if (wasConnected) this.emitter.emit('disconnect', reason);
    return this;
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: async (name: EventName, payload: never): Promise<unknown> => {
        emittedEvents.push({ name, payload });
        const acknowledgement = handlers.get(name)?.(payload);
        if (acknowledgement) return acknowledgement;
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
  setReachable(value: boolean): void {
    isReachable = value;
    if (!isReachable) currentSocket?.closeConnection('transport close');
    else if (currentSocket?.active) currentSocket.connect();
  },

  /** An event is never acknowledged if it has no handler, or if the handler returns undefined. */
  setHandler<Name extends EventName>(
    name: Name,
    getAcknowledgement: (
      payload: Payload<Name>,
    ) => ClientEvents[Name]['result'] | ErrorResponse | undefined,
  ): void {
    handlers.set(name, getAcknowledgement);
  },

  getPayloads<Name extends EventName>(name: Name): Payload<Name>[] {
    return emittedEvents
      .filter((event) => event.name === name)
      .map((event) => event.payload as Payload<Name>);
  },

  emitEvent<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
    acknowledge?: () => void,
  ): void {
    if (!currentSocket?.connected) throw new Error(`No socket is connected to receive ${name}`);
    currentSocket.emitter.emit(name, payload, acknowledge);
  },
};

export function resetFakeSocket(): void {
  handlers.clear();
  emittedEvents = [];
  currentSocket = undefined;
  isReachable = true;
}
