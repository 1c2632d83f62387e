import { execFileSync } from 'node:child_process';

const PRINT_INLINE_REQUIRES = `require('./metro.config').transformer.getTransformOptions()
  .then(({ transform }) => process.stdout.write(String(transform.inlineRequires)))`;

it('enables inlineRequires, which the launch tests assume', () => {
  // Metro's configuration runs in plain Node, outside Jest's module system.
  const output = execFileSync(process.execPath, ['--eval', PRINT_INLINE_REQUIRES], {
    cwd: `${__dirname}/../../..`,
    encoding: 'utf8',
  });

  expect(output).toBe('true');
});
