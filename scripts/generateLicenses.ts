import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

const OUTPUT_FILE = 'src/screens/Licenses/licenses.json';

const licenses = collectLicenses(process.cwd());
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.packages.length} licenses to ${OUTPUT_FILE}`);
