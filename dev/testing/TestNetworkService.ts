import { runInThisContext } from 'node:vm';

import type { NetworkService } from '@/services/network';

import { FakeSocket } from './FakeSocket';
import { Emitter } from '../fakes/Emitter';

// jest-expo replaces the global fetch with a stub.
const nodeFetch = runInThisContext('fetch') as typeof fetch;

export class TestNetworkService implements NetworkService {
  /** Every socket that the app has opened, oldest first. */
  readonly sockets: FakeSocket[] = [];
  private readonly connectionChanges = new Emitter<boolean>();

  constructor(private isConnected: boolean) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectionChanges.emit(isConnected);
  }

  sendRequest(request: Request, signal: AbortSignal): Promise<Response> {
    return this.isConnected
      ? nodeFetch(request, { signal })
      : Promise.reject(new TypeError('Network request failed'));
  }

  openSocket(url: string): WebSocket {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }

  onConnectionChange(handler: (isConnected: boolean) => void): () => void {
    handler(this.isConnected);
    return this.connectionChanges.subscribe(handler);
  }
}
