import type { ReactNode } from 'react';

export function OrganisationSettingsScreen(): ReactNode {
  return null;
}
