import {screen} from '@testing-library/react-native';
import packageJson from '../../../package.json';
import {pressButton} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import licenses from '../Licenses/licenses.generated.json';

test.each([
  'Version 1.0.0',
  'Errand is independent and is not endorsed by any platform.',
])('shows "%s"', async expectedText => {
  await renderSettingsRow(/^About/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', /deletes that record 60 days after/],
  ['Terms of use', /Pro is a monthly subscription/],
  ['Licenses', /Icons by Fonticons/],
])('%s is readable in the app', async (label, expectedText) => {
  await renderSettingsRow(/^About/);

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the text of a license', async () => {
  await renderSettingsRow(/^About/);
  await pressButton('Licenses');

  await pressButton('Show license: OFL-1.1');

  expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('lists a license for every dependency', () => {
  const listedNames = licenses.flatMap(({works}) =>
    works.map(({name}) => name),
  );

  expect(listedNames).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});
