import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface LockfileEntry {
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

interface License {
  name: string;
  license: string;
  text: string;
}

const FONTS = [
  { name: 'Inter', file: 'assets/fonts/Inter-LICENSE.txt' },
  { name: 'JetBrains Mono', file: 'assets/fonts/JetBrainsMono-LICENSE.txt' },
];

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const HORIZONTAL_RULE = /^[-=]{3,}\s*$/gm;

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(file: string): string {
  return readFileSync(file, 'utf8')
    .replace(HORIZONTAL_RULE, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map((entry) => path.join(directory, entry.name))
    .sort()
    .map(readLicenseText)
    .join('\n\n');
}

/** Optional packages are left out: they are build tools that differ by machine. */
function listProductionLicenses(projectDirectory: string): License[] {
  const lockfile = JSON.parse(
    readFileSync(path.join(projectDirectory, 'package-lock.json'), 'utf8'),
  ) as { packages: Record<string, LockfileEntry> };

  const licenseByName = new Map<string, License>();
  for (const [location, entry] of Object.entries(lockfile.packages)) {
    const name = location.split('node_modules/').at(-1);
    if (!name || entry.dev || entry.optional || entry.devOptional) continue;
    licenseByName.set(name, {
      name,
      license: entry.license ?? 'See license text',
      text: readPackageLicenseText(path.join(projectDirectory, location)),
    });
  }
  return [...licenseByName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** The content of licenses.json. Packages with the same text share one entry of `texts`. */
export function collectLicenses(projectDirectory: string) {
  const licenses: License[] = [
    ...FONTS.map(({ name, file }) => ({
      name,
      license: 'OFL-1.1',
      text: readLicenseText(path.join(projectDirectory, file)),
    })),
    ...listProductionLicenses(projectDirectory),
  ];
  const texts = [...new Set(licenses.map(({ text }) => text))];
  const packages = licenses.map(({ name, license, text }) => ({
    name,
    license,
    textIndex: texts.indexOf(text),
  }));
  return { packages, texts };
}
