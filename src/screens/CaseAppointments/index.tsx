import type { ReactNode } from 'react';

export function CaseAppointmentsScreen(): ReactNode {
  return null;
}
