export class Emitter<Value> {
  private readonly handlers = new Set<(value: Value) => void>();

  /** Returns an unsubscribe function. */
  subscribe(handler: (value: Value) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(value: Value): void {
    for (const handler of this.handlers) handler(value);
  }
}
