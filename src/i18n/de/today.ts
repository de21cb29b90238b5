import type * as en from '../en';

export const today: typeof en.today = {
  badges: {
    cancelled: 'Abgesagt',
    documented: 'Dokumentiert',
    notMet: 'Nicht angetroffen',
    open: 'Doku offen',
  },
  emptyHint: 'Du kannst trotzdem zu jedem deiner Fälle einen Eintrag schreiben.',
  emptyTitle: 'Heute keine Termine',
  startsIn: 'in {{duration}}',
};
