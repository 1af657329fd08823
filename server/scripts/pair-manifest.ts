import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';

const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const pairSchema = z.object({
  id: z.union([z.string(), z.number()]),
  reference: z.string(),
  check: z.string(),
  expected: z.enum(['pass', 'flag', 'mismatch']).optional(),
  defects: z.array(z.object({ object: z.string(), box: boxSchema })).default([]),
});

export type PhotoPair = z.infer<typeof pairSchema>;

/** Resolves a command-line path from the directory where npm was run, which `--prefix` makes differ from cwd. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Returns the pairs of a manifest, with absolute photo paths. */
export async function readPairManifest(manifestPath: string): Promise<PhotoPair[]> {
  const { pairs } = z.object({ pairs: z.array(pairSchema) }).parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  const directory = dirname(manifestPath);
  return pairs.map((pair) => ({
    ...pair,
    reference: resolve(directory, pair.reference),
    check: resolve(directory, pair.check),
  }));
}
