import type {ReactNode} from 'react';
import type {BrowserProps} from '../src/lib/services/browser';

export class FakeBrowser {
  readonly Component = (_props: BrowserProps): ReactNode => null;
}
