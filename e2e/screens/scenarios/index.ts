import { accountScenarios } from './account';
import { billingScenarios } from './billing';
import { caseScenarios } from './cases';
import { documentationScenarios } from './documentation';
import { teamScenarios } from './team';
import { timeScenarios } from './time';

export const SCENARIOS = [
  ...accountScenarios,
  ...documentationScenarios,
  ...caseScenarios,
  ...timeScenarios,
  ...teamScenarios,
  ...billingScenarios,
];
