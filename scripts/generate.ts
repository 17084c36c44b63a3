import {generateApi} from './generateApi';
import {generateLegal} from './generateLegal';
import {generatePageScript} from './generatePageScript';

async function main(): Promise<void> {
  await generateApi();
  await generatePageScript();
  await generateLegal();
}

main();
