import {getPlatformConfig} from '../config/appConfig';
import {bundledConfig} from '../config/bundledConfig';
import {getBuiltInRuleCategories} from './builtInRules';

test.each([
  [
    'youtube',
    [
      'shortVideoPages',
      'feedPages',
      'autoplay',
      'shortVideoLinks',
      'feedLinks',
      'recommendations',
      'appPrompts',
    ],
  ],
  ['linkedin', ['feedPages', 'feedLinks', 'appPrompts']],
])('lists the categories in which %s has rules', (platformId, expected) => {
  expect(
    getBuiltInRuleCategories(getPlatformConfig(bundledConfig, platformId)),
  ).toEqual(expected);
});
