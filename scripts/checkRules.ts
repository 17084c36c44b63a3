import type {NavigationDecision} from '../src/lib/blocking/decisions';
import {evaluateNavigation} from '../src/lib/blocking/evaluateNavigation';
import {createNavigationPolicy} from '../src/lib/blocking/navigationPolicy';
import {parseUrl} from '../src/lib/blocking/parseUrl';
import {bundledConfig} from '../src/lib/config/bundledConfig';
import {PLATFORM_IDS} from '../src/types/identifiers';
import {exitWithUsage, parseChoice} from './ruleArguments';

const USAGE = 'npm run -s rules:check -- PLATFORM URL...';

function describeDecision(
  decision: NavigationDecision,
  url: string,
): [action: string, detail: string] {
  switch (decision.action) {
    case 'allow':
      return ['allow', decision.routeKind];
    case 'rewrite':
      return ['allow', `loads ${decision.url}`];
    case 'block':
      return ['block', decision.reason];
    case 'signInExit':
      return ['block', 'end of sign-in'];
    case 'external': {
      const {host, platform} = decision;
      return [
        'external',
        platform
          ? `${platform.id}: ${platform.blockReason ?? 'allowed'}`
          : host,
      ];
    }
    case 'ignore':
      return [
        'ignore',
        parseUrl(url)
          ? 'not a web page'
          : 'not an absolute URL: start it with https://',
      ];
  }
}

function main(): void {
  const [platformArgument, ...urls] = process.argv.slice(2);
  const platformId = parseChoice(
    'PLATFORM',
    platformArgument,
    PLATFORM_IDS,
    USAGE,
  );
  if (urls.length === 0) {
    exitWithUsage('Missing URL.', USAGE);
  }
  const policy = createNavigationPolicy({
    config: bundledConfig,
    platformId,
    purpose: 'search',
  });
  for (const url of urls) {
    const [action, detail] = describeDecision(
      evaluateNavigation(url, policy),
      url,
    );
    console.log(`${action} ${url.replace(/\s+/g, ' ').trim()} (${detail})`);
  }
}

main();
