import {reloadAppAsync} from 'expo';
import {getCalendars} from 'expo-localization';
import {mockAppState} from '../../../test/native/adapterTesting';
import {reloadOnTimeZoneChange} from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({reloadAppAsync: jest.fn()}));
jest.mock('expo-localization', () => ({getCalendars: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['background', 'active', 'Europe/Paris', 1],
  ['background', 'active', 'Asia/Seoul', 0],
  ['active', 'background', 'Europe/Paris', 0],
])(
  'after a launch in Asia/Seoul, %s to %s in %s reloads %i times',
  (initialState, nextState, timeZone, expectedReloadCount) => {
    const setAppState = mockAppState(initialState);
    getCalendars.mockReturnValue([{timeZone: 'Asia/Seoul'}]);
    reloadOnTimeZoneChange();
    getCalendars.mockReturnValue([{timeZone}]);

    setAppState(nextState);

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedReloadCount);
  },
);
