import type {WebContainers} from '../../src/lib/services/browser';

const SHARED_CONTAINER_ID = 'shared';

interface WebContainersState {
  isIsolationSupported: boolean;
  /** Cookie values by container ID and cookie name. */
  cookies: Record<string, Record<string, string>>;
}

export class FakeWebContainers implements WebContainers {
  readonly state: WebContainersState = {
    isIsolationSupported: true,
    cookies: {},
  };
  readonly clearedContainerIds: string[] = [];
  readonly flushedContainerIds: string[] = [];
  failsToClear = false;

  isIsolationSupported(): boolean {
    return this.state.isIsolationSupported;
  }

  async clearContainer(containerId: string): Promise<void> {
    if (this.failsToClear) {
      throw new Error(`simulated failure to clear containerId=${containerId}`);
    }
    this.clearedContainerIds.push(containerId);
    delete this.state.cookies[this.resolveContainerId(containerId)];
  }

  async flushContainer(containerId: string): Promise<void> {
    this.flushedContainerIds.push(containerId);
  }

  async removeContainersExcept(containerIds: readonly string[]): Promise<void> {
    const retainedIds = [...containerIds, SHARED_CONTAINER_ID];
    for (const containerId of Object.keys(this.state.cookies)) {
      if (!retainedIds.includes(containerId)) {
        delete this.state.cookies[containerId];
      }
    }
  }

  setIsolationSupported(isSupported: boolean): void {
    this.state.isIsolationSupported = isSupported;
  }

  getCookie(containerId: string, name: string): string | null {
    const cookies = this.state.cookies[this.resolveContainerId(containerId)];
    return cookies?.[name] ?? null;
  }

  setCookie(containerId: string, name: string, value: string): void {
    const id = this.resolveContainerId(containerId);
    this.state.cookies[id] = {...this.state.cookies[id], [name]: value};
  }

  private resolveContainerId(containerId: string): string {
    return this.state.isIsolationSupported ? containerId : SHARED_CONTAINER_ID;
  }
}
