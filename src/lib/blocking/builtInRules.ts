import type {PlatformConfig} from '../config/appConfig';

export type BuiltInRuleCategory =
  | 'shortVideoPages'
  | 'feedPages'
  | 'videoPaging'
  | 'autoplay'
  | PlatformConfig['hidingRules'][number]['category'];

/** Returns each category in which `platform` has a rule, once. */
export function getBuiltInRuleCategories({
  routes,
  pager,
  noAutoplayRoutes,
  hidingRules,
}: PlatformConfig): BuiltInRuleCategory[] {
  const patternsByCategory: [BuiltInRuleCategory, string[]][] = [
    ['shortVideoPages', [...routes.shortVideo, ...routes.singleVideo]],
    ['feedPages', routes.feed],
    ['videoPaging', [...routes.singleVideo, ...pager.routes]],
    ['autoplay', noAutoplayRoutes],
  ];
  const routeCategories = patternsByCategory
    .filter(([, patterns]) => patterns.length > 0)
    .map(([category]) => category);
  return [
    ...routeCategories,
    ...new Set(hidingRules.map(({category}) => category)),
  ];
}
