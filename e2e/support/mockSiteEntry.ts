// Runs in the page. mockSites.ts bundles this file and defines the two globals.
import {findMockSite} from '../../dev/mockSites/mockSites';
import {startMockSite} from '../../dev/mockSites/startMockSite';

declare const mockAccount: string | null;
declare function saveMockAccount(account: string): Promise<void>;

const site = findMockSite(new URL(location.href));
let currentAccount = mockAccount;

if (site) {
  startMockSite(site, window, {
    mediaOrigin: location.origin,
    getAccount: () => currentAccount,
    saveAccount: (_platformId, account) => {
      currentAccount = account;
      return saveMockAccount(account);
    },
  });
}
