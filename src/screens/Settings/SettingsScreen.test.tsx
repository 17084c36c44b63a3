import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {pressControl, renderApp} from '../../../test/renderApp';

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s, shows %i App Protection rows', async (os, expectedCount) => {
  await renderApp(createFakeServices({}, os));

  await pressControl('tab', 'Settings');

  expect(
    screen.queryAllByRole('button', {name: /^App Protection/}),
  ).toHaveLength(expectedCount);
});
