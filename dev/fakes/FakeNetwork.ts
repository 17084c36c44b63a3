import type {Network, Unsubscribe} from '../../src/lib/services/system';
import {Emitter} from './Emitter';

export class FakeNetwork implements Network {
  readonly state = {isOnline: true};
  private readonly changes = new Emitter<boolean>();

  isOnline(): boolean {
    return this.state.isOnline;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.state.isOnline) {
      this.state.isOnline = isOnline;
      this.changes.emit(isOnline);
    }
  }
}
