import { EventEmitter } from 'node:events';

/** Records what the app emits, and lets a test emit the server's events. */
export class FakeSocket extends EventEmitter {
  auth = {};
  connected = false;
  readonly sentEvents: { name: string; payload: unknown }[] = [];

  connect() {
    this.connected = true;
    this.emitFromServer('connect');
  }

  disconnect() {
    if (!this.connected) return;
    this.connected = false;
    this.emitFromServer('disconnect', 'transport close');
  }

  emit(name: string, payload?: unknown) {
    this.sentEvents.push({ name, payload });
    return true;
  }

  off(name: string, listener?: (...args) => void) {
    return listener ? super.off(name, listener) : this.removeAllListeners(name);
  }

  emitFromServer(name: string, payload?: unknown) {
    super.emit(name, payload);
  }
}
