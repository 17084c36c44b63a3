import {createNavigationPolicy} from '../src/lib/blocking/navigationPolicy';
import {buildPageScript} from '../src/lib/blocking/pageScript';
import {getCapability} from '../src/lib/config/appConfig';
import {bundledConfig} from '../src/lib/config/bundledConfig';
import {PLATFORM_IDS, PURPOSES} from '../src/types/identifiers';
import {exitWithUsage, parseChoice} from './ruleArguments';

const USAGE = 'npm run -s rules:script -- PLATFORM PURPOSE';

function main(): void {
  const [platformArgument, purposeArgument, extraArgument] =
    process.argv.slice(2);
  const platformId = parseChoice(
    'PLATFORM',
    platformArgument,
    PLATFORM_IDS,
    USAGE,
  );
  const purpose = parseChoice('PURPOSE', purposeArgument, PURPOSES, USAGE);
  if (extraArgument !== undefined) {
    exitWithUsage(
      `Unexpected argument ${JSON.stringify(extraArgument)}.`,
      USAGE,
    );
  }
  const {status, unavailableReason} = getCapability(
    bundledConfig,
    platformId,
    purpose,
  );
  if (status === 'unavailable') {
    exitWithUsage(
      `PURPOSE ${purpose} is unavailable on ${platformId}: ${unavailableReason}`,
      USAGE,
    );
  }
  console.log(
    buildPageScript(
      createNavigationPolicy({config: bundledConfig, platformId, purpose}),
    ),
  );
}

main();
