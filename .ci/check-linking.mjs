// Checks that every dependency with native code is autolinked and has its codegen output.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const [platform, outputDirectory] = process.argv.slice(2);

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(
    (fileName) => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

const { dependencies, project } = readJson(`${outputDirectory}/autolinking.json`);
assert.ok(project[platform], `${platform}: the CLI found no native project`);

const nativePackages = Object.keys(readJson('package.json').dependencies).filter(
  (name) => name !== 'react-native' && hasNativeCode(name),
);
const unlinkedPackages = nativePackages.filter((name) => !dependencies[name]?.platforms[platform]);
assert.ok(unlinkedPackages.length === 0, `${platform}: not autolinked: ${unlinkedPackages}`);

const specNames = nativePackages
  .flatMap((name) => readJson(`node_modules/${name}/package.json`).codegenConfig ?? [])
  .filter((codegenConfig) => !codegenConfig.includesGeneratedCode)
  .map((codegenConfig) => codegenConfig.name);
const generatedPaths = readdirSync(`${outputDirectory}/codegen-${platform}`, { recursive: true });
const missingSpecs = specNames.filter(
  (name) => !generatedPaths.some((path) => path.includes(name)),
);
assert.ok(missingSpecs.length === 0, `${platform}: no codegen output for ${missingSpecs}`);

console.log(
  `${platform}: ${nativePackages.length} packages autolinked, ${specNames.length} specs generated`,
);
