import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Recipe {
  inputFiles: string[];
  folder: string;
  outputNames: string[];
  /** Writes every output into the draft folder. */
  make(draftFolder: string): Promise<void>;
}

function contentOf(file: string): Buffer {
  return existsSync(file) ? readFileSync(file) : Buffer.alloc(0);
}

function digest(files: string[]): string {
  return files.reduce((hash, file) => hash.update(contentOf(file)), createHash('sha256')).digest('hex');
}

/** Makes the outputs unless they and the inputs are as last time. No reader sees half a file. */
export async function refresh({
  inputFiles,
  folder,
  outputNames,
  make,
}: Recipe): Promise<'current' | 'made'> {
  const stampFile = join(folder, 'stamp');
  const inputs = digest(inputFiles);
  const stampOf = (parent: string): string =>
    `${inputs} ${digest(outputNames.map((name) => join(parent, name)))}`;
  if (contentOf(stampFile).toString() === stampOf(folder)) return 'current';

  mkdirSync(folder, { recursive: true });
  const draftFolder = mkdtempSync(join(folder, 'draft-'));
  try {
    await make(draftFolder);
    const stamp = stampOf(draftFolder);
    for (const name of outputNames) renameSync(join(draftFolder, name), join(folder, name));
    writeFileSync(stampFile, stamp);
    return 'made';
  } finally {
    rmSync(draftFolder, { recursive: true });
  }
}
