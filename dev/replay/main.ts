import { runReplayCommand } from './command';

try {
  const output = runReplayCommand(process.argv.slice(2));
  console.log(JSON.stringify(output, null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
