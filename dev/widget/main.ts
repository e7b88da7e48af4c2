// Writes the widget preview to dev/public/, which `npm run dev` serves on the app's own origin.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildPreviewPage } from './buildPreviewPage';

async function writePreviewPage(): Promise<void> {
  const filePath = path.resolve(__dirname, '../public/widget.html');
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await buildPreviewPage());
  console.log('With npm run dev running, open http://localhost:8081/widget.html');
}

void writePreviewPage();
