import { androidChecks } from './androidChecks';
import { assetChecks } from './assetChecks';
import { bundleChecks } from './bundleChecks';
import { iosChecks } from './iosChecks';
import { libraryChecks } from './libraryChecks';

const checks = {
  ...androidChecks,
  ...iosChecks,
  ...assetChecks,
  ...libraryChecks,
  ...bundleChecks,
};
const titleFilter = process.argv[2] ?? '';

const selectedChecks = Object.entries(checks).filter(([title]) =>
  title.includes(titleFilter),
);
if (selectedChecks.length === 0) {
  throw new Error(`No check has "${titleFilter}" in its title.`);
}

for (const [title, runCheck] of selectedChecks) {
  try {
    runCheck();
    console.log(`PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${String(error)}\n`);
    process.exitCode = 1;
  }
}
