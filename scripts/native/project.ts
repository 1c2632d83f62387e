import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the absolute paths under `directory`, at any depth, that end with `suffix`. */
export function listProjectFiles(directory: string, suffix: string): string[] {
  return readdirSync(resolveProjectPath(directory), { encoding: 'utf8', recursive: true })
    .filter(relativePath => relativePath.endsWith(suffix))
    .map(relativePath => resolveProjectPath(directory, relativePath));
}

/** Runs `scriptPath` in the project root with inherited stdio. Throws on a non-zero exit code. */
export function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: resolveProjectPath(),
    stdio: 'inherit',
  });
}
