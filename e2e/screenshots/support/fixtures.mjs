import { rm } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect } from '../../support/fixtures.mjs';
import {
  findScrollableView,
  installFaultyDevice,
  resetHorizontalScroll,
  setFontScale,
  setSystemLocale,
  swapScrollTop,
  waitForStableLayout,
} from './pageScripts.mjs';
import { BASE_VARIANT, getSelectedVariants } from './variants.mjs';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');
const MAX_SCROLL_TOP = 1_000_000;
const STABLE_LAYOUT = { stableFrameCount: 4, maxFrameCount: 40 };

async function applyVariant({ page, devTools }, variant) {
  const { viewport, insets, colorScheme, locale, fontScale } = variant;
  await page.evaluate(setFontScale, 1);
  await page.setViewportSize(viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setSystemLocale, locale);
  await page.evaluate(waitForStableLayout, STABLE_LAYOUT);
  await page.evaluate(resetHorizontalScroll);
  if (fontScale === 1) return;
  await page.evaluate(setFontScale, fontScale);
  await page.evaluate(waitForStableLayout, STABLE_LAYOUT);
}

/** A browser has no keypad, so the window shrinks by its height. */
async function openKeypad(page, { viewport, keypadHeight }) {
  await page.setViewportSize({ ...viewport, height: viewport.height - keypadHeight });
  await page.evaluate(waitForStableLayout, STABLE_LAYOUT);
}

/** Saves the end of the content as well, if it overflows the screen. */
async function saveScrolledImage(page, filePath) {
  const scrollView = (await page.evaluateHandle(findScrollableView)).asElement();
  if (!scrollView) {
    await rm(filePath, { force: true });
    return;
  }

  const previousScrollTop = await scrollView.evaluate(swapScrollTop, MAX_SCROLL_TOP);
  await page.evaluate(waitForStableLayout, STABLE_LAYOUT);
  await page.screenshot({ path: filePath });
  await scrollView.evaluate(swapScrollTop, previousScrollTop);
}

export const test = base.extend({
  /** Sets the fault of `database` or `position` to 'fail' or 'hang', or clears it with null. */
  setFault: async ({ page }, provide) => {
    await page.addInitScript(installFaultyDevice);
    await provide((name, fault) =>
      page.evaluate((faults) => Object.assign(window.faults, faults), { [name]: fault }),
    );
  },

  /** Waits for `locator`, which identifies the state, then saves the screen in every variant. */
  capture: async ({ page, context }, provide) => {
    const session = { page, devTools: await context.newCDPSession(page) };
    await applyVariant(session, BASE_VARIANT);

    await provide(async (stateName, locator, { hasKeypad = false } = {}) => {
      await expect(locator.first()).toBeVisible();
      for (const [variantName, variant] of getSelectedVariants()) {
        const basePath = path.join(OUTPUT_DIRECTORY, variantName, stateName);
        await applyVariant(session, variant);
        if (hasKeypad) await openKeypad(page, variant);
        await page.screenshot({ path: `${basePath}.png` });
        await saveScrolledImage(page, `${basePath}.end.png`);
      }
      await applyVariant(session, BASE_VARIANT);
    });
  },
});

export { expect };
