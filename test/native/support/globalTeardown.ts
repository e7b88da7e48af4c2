import { rm } from 'node:fs/promises';

import { getOutputPath } from './outputFiles';

export default async function removeNativeOutput(): Promise<void> {
  await rm(getOutputPath('.'), { recursive: true });
}
