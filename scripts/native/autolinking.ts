import { execFileSync } from 'node:child_process';
import { resolveProjectPath, type Platform } from './project';

interface ReactNativeConfig {
  dependencies: Record<string, unknown>;
}

interface ExpoModuleResolution {
  modules: { packageName: string }[];
}

interface VerificationResult {
  duplicates: { name: string }[];
}

/** Runs the tool that settings.gradle and the Podfile run, and parses its JSON output. */
function runAutolinking<Output>(args: string[]): Output {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', ...args, '--json'],
    { cwd: resolveProjectPath(), encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Returns the package names of the React Native libraries and Expo modules of `platform`. */
export function listLinkedPackages(platform: Platform): string[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>([
    'react-native-config',
    `--platform=${platform}`,
  ]);
  const { modules } = runAutolinking<ExpoModuleResolution>([
    'resolve',
    `--platform=${platform === 'ios' ? 'apple' : platform}`,
  ]);
  const expoPackages = modules.map(({ packageName }) => packageName);
  return [...new Set([...Object.keys(dependencies), ...expoPackages])];
}

export function listDuplicatePackages(): string[] {
  return runAutolinking<VerificationResult>(['verify']).duplicates.map(({ name }) => name);
}
