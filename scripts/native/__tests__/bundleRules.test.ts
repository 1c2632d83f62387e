import { assertBytecodeSize, assertNoDevModules } from '../bundleRules';
import { resolveProjectPath } from '../project';

describe('assertBytecodeSize', () => {
  it('accepts 4,750,000 bytes', () => {
    expect(() => assertBytecodeSize(4_750_000)).not.toThrow();
  });

  it('rejects 4,750,001 bytes', () => {
    expect(() => assertBytecodeSize(4_750_001)).toThrow(
      'bytecodeBytes must be at most 4750000, received 4750001',
    );
  });
});

describe('assertNoDevModules', () => {
  const entryPath = resolveProjectPath('index.js');

  it('rejects a module from dev/', () => {
    const sourcePaths = [entryPath, resolveProjectPath('dev/FakeHealthStore.ts')];

    expect(() => assertNoDevModules(sourcePaths)).toThrow('FakeHealthStore.ts');
  });

  it('accepts a dev directory inside a library', () => {
    const sourcePaths = [entryPath, resolveProjectPath('node_modules/library/dev/index.js')];

    expect(() => assertNoDevModules(sourcePaths)).not.toThrow();
  });

  it('rejects sourcePaths that are not absolute file paths', () => {
    expect(() => assertNoDevModules(['index.js', 'dev/FakeHealthStore.ts'])).toThrow(
      'sourcePaths must contain the entry file',
    );
  });
});
