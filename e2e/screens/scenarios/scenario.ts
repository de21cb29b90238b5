import type { PhoneState } from '../../../dev/phoneState';
import type { ApiProxy } from '../apiProxy';
import type { CapturePhone } from '../capturePhone';
import type { DemoRole } from '../settings';

const CONTROL_SELECTOR = ':is([role="button"], [role="radio"], [role="switch"], [role="tab"])';

/** A string presses the control with that translation key, or with that text in its name. */
export type Step = ((phone: CapturePhone) => Promise<unknown>) | string;

export type Scenario = {
  /** The response fields to empty, and the text that the screen then shows. */
  empty?: { fields: string[]; text: string };
  /** Captures the loaded screen again without a connection. */
  hasOfflineState?: boolean;
  /** The last step starts a request. Captures it paused, loading, failed and refused. */
  hasRequestStates?: boolean;
  /** The route, optionally followed by a hyphen and the part of the screen. */
  name: string;
  /** Signed out if omitted. */
  role?: DemoRole;
  steps: Step[];
};

export function setPhoneState(changes: Partial<PhoneState>): Step {
  return (phone) => phone.setState(changes);
}

export function fillField(labelKey: string, value: string): Step {
  return (phone) => phone.fillField(phone.translateText(labelKey), value);
}

/** Applies rewriters to every later response, and reconnects to refetch the loaded ones. */
export function rewriteResponses(rewriters: ApiProxy['rewriters']): Step {
  return async (phone) => {
    phone.api.rewriters = rewriters;
    await phone.setState({ network: 'offline' });
    await phone.setState({ network: 'online' });
    await phone.waitUntilLoaded();
  };
}

export function waitForText(text: string): Step {
  return (phone) => phone.waitForText(text);
}

export async function runStep(phone: CapturePhone, step: Step) {
  if (typeof step === 'function') {
    await step(phone);
    return;
  }
  const { page } = phone;
  const name = phone.translateText(step);
  const options = { exact: name !== step };
  await page
    .getByText(name, options)
    .or(page.getByLabel(name, options))
    .and(
      page.locator(`:is(${CONTROL_SELECTOR}, ${CONTROL_SELECTOR} *):not([aria-hidden="true"] *)`),
    )
    .filter({ visible: true })
    .first()
    .click();
}

export async function runSteps(phone: CapturePhone, steps: Step[]) {
  for (const step of steps) {
    await runStep(phone, step);
  }
  await phone.waitUntilLoaded();
}
