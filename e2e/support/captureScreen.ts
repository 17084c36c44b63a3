import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page, test} from '@playwright/test';
import {PROJECT_DIRECTORY} from './baseConfig';
import {expectNoPageErrors} from './preview';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Playwright cannot skip React Native's animations, which JavaScript drives. */
const ANIMATION_DURATION_MS = 500;

/**
 * Writes build/screenshots/<project>/<name>.png. A WCAG violation fails the
 * test without stopping it, so that its other screens are still captured.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const directory = path.join(
    PROJECT_DIRECTORY,
    'build/screenshots',
    test.info().project.name,
  );
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(directory, `${name}.png`),
    animations: 'disabled',
  });

  // Legacy mode opens no second page. The only frame is the mock site.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false, runOnly: WCAG_TAGS})
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `WCAG violations in ${name}`).toEqual([]);
  await expectNoPageErrors(page);
}
