import type { RoundChange, Subscriber } from './liveStore';

/** A store's subscribers, and whether changes are reaching them. */
export class ChangeFeed {
  readonly #subscribers = new Set<Subscriber>();
  #isConnected = false;

  get isConnected(): boolean {
    return this.#isConnected;
  }

  setConnected(isConnected: boolean): void {
    this.#isConnected = isConnected;
    if (isConnected) return;
    for (const subscriber of this.#subscribers) subscriber.onDisconnect();
  }

  subscribe(subscriber: Subscriber): () => void {
    this.#subscribers.add(subscriber);
    return () => this.#subscribers.delete(subscriber);
  }

  publish(change: RoundChange): void {
    for (const subscriber of this.#subscribers) subscriber.onChange(change);
  }
}
