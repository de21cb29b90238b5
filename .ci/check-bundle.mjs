// Checks the modules of a release bundle, as listed by its source map.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const RELEASE_MODULE_PATTERN = /^(src\/|node_modules\/|(index\.js|app\.json|package\.json)$)/;
const TEST_MODULE_PATTERN = /\/__tests__\/|^node_modules\/(@testing-library|react-native-web)\//;
const TRACKING_PACKAGE_PATTERN =
  /\b(adjust|admob|ads|amplitude|analytics|appcenter|applovin|appsflyer|braze|bugsnag|crashlytics|datadog|fbsdk|firebase|instabug|matomo|mixpanel|ml-?kit|newrelic|onesignal|posthog|segment|sentry)\b/;

const [platform, outputDirectory] = process.argv.slice(2);
const bundlePath = `${outputDirectory}/${platform}.js`;

function getPackageName(modulePath) {
  return /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? '';
}

// Metro's generated modules, such as the prelude, have no absolute path.
const modulePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  .sections.flatMap((section) => section.map.sources)
  .filter((source) => path.isAbsolute(source))
  .map((source) => path.relative('.', source));
assert.ok(modulePaths.includes('src/App.tsx'), `${platform}: the source map lacks src/App.tsx`);

const developmentModules = modulePaths.filter(
  (modulePath) => !RELEASE_MODULE_PATTERN.test(modulePath) || TEST_MODULE_PATTERN.test(modulePath),
);
assert.ok(
  developmentModules.length === 0,
  `${platform}: development modules in the bundle: ${developmentModules}`,
);

// An autolinked SDK runs natively even if no JavaScript module imports it.
const { dependencies } = JSON.parse(readFileSync(`${outputDirectory}/autolinking.json`, 'utf8'));
const packageNames = new Set([
  ...modulePaths.map((modulePath) => getPackageName(modulePath)),
  ...Object.keys(dependencies),
]);
const trackingPackages = [...packageNames].filter((name) => TRACKING_PACKAGE_PATTERN.test(name));
assert.ok(trackingPackages.length === 0, `${platform}: analytics or ad SDKs: ${trackingPackages}`);

assert.ok(
  readFileSync(bundlePath, 'utf8').includes(process.env.FALLNAH_API_ORIGIN),
  `${platform}: FALLNAH_API_ORIGIN ${process.env.FALLNAH_API_ORIGIN} is not inlined in the bundle`,
);

console.log(`${platform}: ${modulePaths.length} modules, none for development or tracking`);
