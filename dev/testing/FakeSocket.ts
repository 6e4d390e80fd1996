import type { LiveEvent } from '@/services/api/schema';

/** The part of WebSocket that the app uses. A test acts as the server through the emit methods. */
export class FakeSocket {
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {}

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.emitClose(1000);
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitEvent(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
