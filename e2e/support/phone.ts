import type { Page } from '@playwright/test';

import type { PhoneState } from '../../dev/phoneState';

/** The preview in one browser context, which has its own storage like a phone. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async fillField(label: string, value: string) {
    await this.page.getByRole('textbox', { exact: true, name: label }).fill(value);
  }

  getButton(name: RegExp | string) {
    return this.page.getByRole('button', { exact: true, name });
  }

  getText(text: RegExp | string) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openCase(name = 'Familie Nowak') {
    await this.openTab('Cases');
    await this.pressButton(new RegExp(name));
  }

  async openLink(url: string) {
    await this.page.evaluate((value) => globalThis.phoneControls.openLink(value), url);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pickDateTime(label: string, value: string) {
    await this.getButton(new RegExp(`^${label}:`))
      .last()
      .click();
    await this.page.locator('.picker-input').fill(value);
    await this.pressButton('Done');
  }

  async pressButton(name: RegExp | string) {
    await this.getButton(name).click();
  }

  async scanCode(code: string) {
    await this.page.getByTestId('qr-scanner').waitFor();
    await this.page.evaluate((value) => globalThis.phoneControls.scanCode(value), code);
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  async setState(changes: Partial<PhoneState>) {
    await this.page.evaluate((value) => globalThis.phoneControls.setState(value), changes);
  }

  async signIn({ code }: { code: string }) {
    await this.scanCode(code);
    await this.pressButton('Enable face unlock');
    await this.page.getByRole('tab', { name: 'Today' }).waitFor();
  }
}
