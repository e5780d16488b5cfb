import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { modeSchema } from '@app/data/checklist';
import { assertChecklistFileSize } from '@app/data/lists/checklistFile';
import { OperatorError } from '@app/data/OperatorError';

import { createRefusalOutput, replayCheck, type ReplayOutput } from './replay';
import { type Step, stepsSchema } from './steps';

const USAGE =
  'Usage: npm run --silent replay -- --mode <serial|quantity> LIST_FILE [STEPS_FILE]';

function readSteps(stepsPath: string): Step[] {
  const steps = stepsSchema.safeParse(
    JSON.parse(readFileSync(stepsPath, 'utf8')),
  );
  if (!steps.success) {
    throw new Error(
      `STEPS_FILE ${stepsPath} is invalid:\n${z.prettifyError(steps.error)}`,
    );
  }
  return steps.data;
}

/** Throws on invalid `args` or an unreadable file. A list that the app refuses is a normal output. */
export function runReplayCommand(args: string[]): ReplayOutput {
  const { values, positionals } = parseArgs({
    args,
    options: { mode: { type: 'string' } },
    allowPositionals: true,
  });
  const mode = modeSchema.safeParse(values.mode);
  const [listPath, stepsPath, ...extraPaths] = positionals;
  if (!mode.success || listPath === undefined || extraPaths.length > 0) {
    throw new Error(USAGE);
  }
  const steps = stepsPath === undefined ? [] : readSteps(stepsPath);
  try {
    assertChecklistFileSize(statSync(listPath).size);
    return replayCheck(mode.data, readFileSync(listPath), steps);
  } catch (error) {
    if (error instanceof OperatorError) {
      return createRefusalOutput(error.message);
    }
    throw error;
  }
}
