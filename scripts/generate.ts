import {generateApi} from './generateApi';
import {generatePageScript} from './generatePageScript';

async function main(): Promise<void> {
  await generateApi();
  await generatePageScript();
}

main();
