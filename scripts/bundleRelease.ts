import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertBytecodeSize, assertNoDevModules } from './native/bundleRules';
import { PLATFORMS, resolveProjectPath, runNodeScript, type Platform } from './native/project';

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
function bundleJavaScript(platform: Platform, bundlePath: string, sourceMapPath: string): void {
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for process.platform "${process.platform}"`);
  }
  execFileSync(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', compilerPath),
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function bundleRelease(platform: Platform): void {
  const outputDirectory = resolveProjectPath('output/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.js.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { force: true, recursive: true });
  mkdirSync(outputDirectory, { recursive: true });

  bundleJavaScript(platform, bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const bytecodeBytes = statSync(bytecodePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  console.log(
    `${platform}: ${bytecodeBytes.toLocaleString('en')} bytes of bytecode, ${sources.length} modules`,
  );
  assertNoDevModules(sources);
  assertBytecodeSize(bytecodeBytes);
}

PLATFORMS.forEach(bundleRelease);
