import type {Unsubscribe} from '../../src/lib/services/system';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** Holds an event that has no listener for the first subscriber, as a cold start does. */
export class LaunchEmitter<Event> extends Emitter<Event> {
  private launchEvent: Event | null = null;

  subscribe(listener: (event: Event) => void): Unsubscribe {
    const unsubscribe = super.subscribe(listener);
    const event = this.launchEvent;
    this.launchEvent = null;
    if (event !== null) {
      listener(event);
    }
    return unsubscribe;
  }

  emit(event: Event): void {
    if (this.hasListeners()) {
      super.emit(event);
    } else {
      this.launchEvent = event;
    }
  }
}
