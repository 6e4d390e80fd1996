export interface NetworkService {
  sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Calls `handler` when the phone gains or loses its network. Returns an unsubscribe function. */
  onConnectionChange(handler: (isConnected: boolean) => void): () => void;
}
