import { rmSync } from 'node:fs';
import { listDuplicatePackages, listLinkedPackages } from './native/autolinking';
import { PLATFORMS, resolveProjectPath, runNodeScript, type Platform } from './native/project';

function checkAutolinking(): void {
  const duplicatePackages = listDuplicatePackages();
  if (duplicatePackages.length > 0) {
    throw new Error(`Native packages installed more than once: ${duplicatePackages.join(', ')}`);
  }
  for (const platform of PLATFORMS) {
    console.log(`${platform}: ${listLinkedPackages(platform).length} packages autolinked`);
  }
}

function runCodegen(platform: Platform): void {
  const outputDirectory = resolveProjectPath('output/codegen', platform);
  rmSync(outputDirectory, { force: true, recursive: true });
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
}

checkAutolinking();
PLATFORMS.forEach(runCodegen);
runNodeScript('node_modules/jest/bin/jest.js', [
  '--runInBand',
  '--selectProjects=node',
  '--testPathPattern=scripts/native/',
]);
