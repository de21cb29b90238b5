import path from 'node:path';

export const PROJECT_DIRECTORY = process.cwd();
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');

/** Server and browser start at this time, a Thursday, so every run shows the same demo data. */
export const CAPTURE_TIME = '2027-01-21T13:12:00+01:00';

export const DEMO_USERS = { admin: 'Sabine Krüger', worker: 'Lena Brandt' };
export type DemoRole = keyof typeof DEMO_USERS;

export function getSessionPath(role: DemoRole) {
  return path.join(PROJECT_DIRECTORY, `build/screenshot-session-${role}.json`);
}

const DEFAULT_VARIANT = {
  colorScheme: 'light' as 'dark' | 'light',
  hasLongNames: false,
  language: 'en',
  /** The viewport grows up to this height to show content that would need scrolling. */
  maximumHeight: 844,
  textScale: '1',
  viewport: { height: 844, width: 390 },
};
export type Variant = typeof DEFAULT_VARIANT;

export const VARIANTS = {
  'dark-german-320': {
    ...DEFAULT_VARIANT,
    colorScheme: 'dark',
    hasLongNames: true,
    language: 'de',
    maximumHeight: 1300,
    viewport: { height: 568, width: 320 },
  },
  filled: DEFAULT_VARIANT,
  'text-200': { ...DEFAULT_VARIANT, language: 'de', maximumHeight: 1600, textScale: '2' },
} satisfies Record<string, Variant>;

export const LONG_NAMES = {
  'Büro Nord': 'Stadtteilbüro Nordstadt am Borsigplatz',
  'Familie Nowak': 'Familie Nowak-Wiśniewski von Hohenlimburg',
  'Familie Yılmaz': 'Familie Yılmaz-Schwarzenberger',
  'Jugendamt Nord': 'Jugendamt Nord, Wirtschaftliche Jugendhilfe',
  'Lena Brandt': 'Lena-Marie Brandt-Papadopoulos',
  'Tim Wagner': 'Tim-Maximilian Wagner-Oberhausen',
  'Verlässliche Morgenroutine': 'Verlässliche Morgenroutine ohne Unterstützung der Großeltern',
};
