import axios from 'axios';
import { io, type Socket } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 20_000;

/** Resolves for every status, so that tests assert on `status` and `data`. */
export function createApiClient(serverUrl: string, token?: string) {
  return axios.create({
    baseURL: `${serverUrl}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
}

export function waitForEvent(socket: Socket, name: string, timeoutMs = EVENT_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No ${name} event within ${timeoutMs} ms`)),
      timeoutMs
    );
    socket.once(name, payload => {
      clearTimeout(timer);
      resolve(payload);
    });
  });
}

export function connectSocket(serverUrl: string, token: string): Promise<Socket> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
