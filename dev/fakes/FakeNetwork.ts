import type {Network, Unsubscribe} from '../../src/lib/services/system';
import {Emitter} from './Emitter';

export class FakeNetwork implements Network {
  private online = true;
  private readonly changes = new Emitter<boolean>();

  isOnline(): boolean {
    return this.online;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.online) {
      this.online = isOnline;
      this.changes.emit(isOnline);
    }
  }
}
