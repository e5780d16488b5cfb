import { z } from 'zod';

import { readJsonFile } from './projectFiles';

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
  codegenConfig: z.object({ name: z.string().optional() }).optional(),
});

/** Reads the package.json file in `directory`. */
export function readManifest(
  directory: string,
): z.infer<typeof manifestSchema> {
  return manifestSchema.parse(readJsonFile(`${directory}/package.json`));
}
