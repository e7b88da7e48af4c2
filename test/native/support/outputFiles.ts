import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function getOutputPath(relativePath: string): string {
  const outputDirectory = process.env.NATIVE_OUTPUT_DIRECTORY;
  if (!outputDirectory) {
    throw new Error(
      'NATIVE_OUTPUT_DIRECTORY is not set. Run these tests with npm run test:native.',
    );
  }
  return path.join(outputDirectory, relativePath);
}

export function readOutputFile(relativePath: string): string {
  return readFileSync(getOutputPath(relativePath), 'utf8');
}
