// Checks, with no SDK, that Gradle and CocoaPods would link every native library.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { readJson } from './bibles/files.js';
import { ROOT } from './paths.js';

/** The command that android/settings.gradle and ios/Podfile run, as they do. */
const autolinking = (folder, args) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        '--no-warnings',
        '--eval',
        "require('expo/bin/autolinking')",
        'expo-modules-autolinking',
        ...args,
        '--json',
      ],
      { cwd: path.join(ROOT, folder) },
    ),
  );

const hasNativeCode = name =>
  fs
    .readdirSync(path.join(ROOT, 'node_modules', name))
    .some(entry => /^(android|ios|apple|.+\.podspec)$/.test(entry));

// React Native itself is linked by its own Gradle plugin and Podfile helper.
const libraries = Object.keys(
  readJson(path.join(ROOT, 'package.json')).dependencies,
).filter(name => name !== 'react-native' && hasNativeCode(name));

const problemsOn = (platform, expoPlatform) => {
  const { dependencies, project } = autolinking(platform, [
    'react-native-config',
    `--platform=${platform}`,
  ]);
  const { modules } = autolinking(platform, [
    'resolve',
    `--platform=${expoPlatform}`,
  ]);
  const isLinked = name =>
    dependencies[name]?.platforms[platform] ||
    modules.some(({ packageName }) => packageName === name);
  return [
    ...(project[platform] ? [] : [`The ${platform} project was not found.`]),
    ...libraries
      .filter(name => !isLinked(name))
      .map(name => `${name} is not linked on ${platform}.`),
  ];
};

const problems = [
  ...problemsOn('android', 'android'),
  ...problemsOn('ios', 'apple'),
  // `verify` exits with 0 whatever it finds, so its findings are read.
  ...autolinking('.', ['verify']).duplicates.map(
    ({ name }) => `${name} is installed more than once.`,
  ),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${libraries.length} native libraries link on Android and iOS.`);
}
