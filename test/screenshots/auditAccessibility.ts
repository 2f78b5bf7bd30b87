import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

const axeRuleIds = [
  'color-contrast',
  'button-name',
  'label',
  'select-name',
  'aria-command-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'image-alt',
];
const CONTROL_SELECTOR =
  'button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ runOnly: axeRuleIds })})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html}`),
  );
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map(
            (control) =>
              `touch-target: ${control.offsetWidth}x${control.offsetHeight} "${control.ariaLabel ?? control.textContent}"`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Lists low-contrast text, and controls that have no accessible name or are too small. */
export async function auditAccessibility(page: Page) {
  return [...(await listAxeViolations(page)), ...(await listSmallControls(page))];
}
