import { writeFile } from '../projectFiles';
import { createLicenseList, LICENSES_PATH } from './licenses';

writeFile(LICENSES_PATH, `${JSON.stringify(createLicenseList(), null, 2)}\n`);
