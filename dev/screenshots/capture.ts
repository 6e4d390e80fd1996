import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { callApi, type FixtureUser } from '../../e2e/support/devServer';

const regularViewport = { width: 390, height: 844 };
const smallViewport = { width: 320, height: 568 };

/** Returns a new session of a seed login. Captures that change data use createFixture instead. */
export function createSeedSession(role: 'customer' | 'staff'): Promise<FixtureUser> {
  return callApi(`POST /dev/sessions?email=${role}@tenfold.test`);
}

/**
 * Saves screenshots/<name>.<variant>.png in light and dark at both sizes, and with 200% text.
 * Fails the test, after the capture, on a serious or critical axe violation in either scheme.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [smallViewport, regularViewport]) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${colorScheme}-${viewport.width}`);
    }
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
  const largeTextStyle = await page.evaluateHandle(simulateLargeText);
  await saveScreenshot(page, `${name}.large-text`);
  await largeTextStyle.evaluate((style) => style.remove());
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.evaluate(async () => {
    // A resize or a loaded image takes several frames to pass through its handler and a re-render.
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      await new Promise(requestAnimationFrame);
      const visibleImages = Array.from(document.images).filter((image) => image.checkVisibility());
      await Promise.allSettled(
        visibleImages.map((image) => Object.assign(image, { loading: 'eager' }).decode()),
      );
    }
  });
  await page.screenshot({ path: `screenshots/${fileName}.png`, animations: 'disabled' });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A phone's scroll views need no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
    );
}

/** A browser has no font scale, so this applies the multipliers of components/shared/Text to all but icons and tab labels. */
function simulateLargeText(): HTMLStyleElement {
  const textElements = document.querySelectorAll<HTMLElement>(
    ':is([dir="auto"], [dir="auto"] span):not(a[role="tab"] *, [aria-hidden="true"], [aria-hidden="true"] *)',
  );
  const rules = Array.from(textElements, (element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = parseFloat(fontSize) >= 20 ? 1.3 : 2;
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${multiplier}) !important; line-height: calc(${lineHeight} * ${multiplier}) !important }`;
  });
  return document.head.appendChild(
    Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
  );
}
