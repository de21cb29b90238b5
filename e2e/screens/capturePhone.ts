import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../src/i18n';
import { Phone } from '../support/phone';
import { ApiProxy } from './apiProxy';
import {
  CAPTURE_TIME,
  type DemoRole,
  getSessionPath,
  OUTPUT_DIRECTORY,
  type Variant,
} from './settings';

/** A phone on the demo data that saves screenshots and checks each with axe. */
export class CapturePhone extends Phone {
  readonly api: ApiProxy;
  private readonly variant: Variant;

  constructor(page: Page, variant: Variant) {
    super(page);
    this.api = new ApiProxy(variant.hasLongNames);
    this.variant = variant;
  }

  /** Returns the text of a translation key, and any other text unchanged. */
  translateText(text: string): string {
    return i18n.t(text, text, { lng: this.variant.language, nsSeparator: false });
  }

  getSkeleton() {
    return this.page.getByRole('progressbar', { name: this.translateText('common.loading') });
  }

  async waitForText(text: string) {
    await this.page.getByText(this.translateText(text)).filter({ visible: true }).last().waitFor();
  }

  async startApp(
    role: DemoRole | undefined,
    expectedText = role ? 'common.tabs.Cases' : 'auth.scanTitle',
  ) {
    const { page } = this;
    const { colorScheme, language, textScale, viewport } = this.variant;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.clock.setSystemTime(CAPTURE_TIME);
    await page.route('**/api/**', (route) => this.api.handleRoute(route));
    const storage = {
      ...(role && JSON.parse(readFileSync(getSessionPath(role), 'utf8'))),
      'plain/preferences': JSON.stringify({ language }),
    };
    await page.evaluate((args) => globalThis.resetPhone(...args), [storage, { textScale }]);
    await this.waitForText(expectedText);
  }

  async waitUntilLoaded() {
    await expect(async () => {
      await this.waitForLayout();
      expect(this.api.activeRequestCount).toBe(0);
      expect(await this.getSkeleton().count()).toBe(0);
    }).toPass({ intervals: [50], timeout: 30_000 });
  }

  async saveCapture(name: string) {
    await this.growViewport();
    await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
    // Injecting axe takes as long as running it, so a page gets it only once.
    const axeSource = (await this.page.evaluate(() => 'axe' in globalThis)) ? ';' : undefined;
    const { violations } = await new AxeBuilder({ axeSource, page: this.page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(findings, `axe violations in ${name}`).toEqual([]);
    expect.soft(await this.listBrokenWords(), `words split across lines in ${name}`).toEqual([]);
  }

  private listBrokenWords() {
    return this.page.evaluate(() =>
      [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *, textarea)')]
        .flatMap((element) => [...element.childNodes])
        .filter((node) => node instanceof Text)
        .flatMap((node) =>
          [...node.data.matchAll(/[\p{L}\d.,:]+/gu)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
            return lineTops.size > 1 ? [word] : [];
          }),
        ),
    );
  }

  private async waitForLayout() {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
  }

  private async growViewport() {
    const { maximumHeight, viewport } = this.variant;
    const overflowHeight = await this.page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
    const height = Math.min(maximumHeight, viewport.height + overflowHeight);
    await this.page.setViewportSize({ ...viewport, height });
    await this.waitForLayout();
  }
}
