import type {AppLifecycle, Unsubscribe} from '../../src/lib/services/system';
import {Emitter} from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private foreground = true;
  private readonly changes = new Emitter<boolean>();

  isForeground(): boolean {
    return this.foreground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.foreground) {
      this.foreground = isForeground;
      this.changes.emit(isForeground);
    }
  }
}
