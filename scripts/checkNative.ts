import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { checkPlatformProps } from './checkPlatformProps';
import { checkPrivacyDeclarations } from './checkPrivacyDeclarations';
import { PROJECT_DIRECTORY, runReactNativeCli } from './runTool';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The part of the output of `react-native config` that is checked. */
interface CliConfig {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

const getPackageDirectory = (name: string) =>
  path.join(PROJECT_DIRECTORY, 'node_modules', name);

function readManifest(directory: string): PackageManifest {
  const text = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return JSON.parse(text) as PackageManifest;
}

function listNativeLibraries(): string[] {
  const hasPodspec = (name: string) =>
    readdirSync(getPackageDirectory(name)).some((fileName) =>
      fileName.endsWith('.podspec'),
    );
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );
}

function checkAutolinking(
  platform: Platform,
  libraries: string[],
  { project, dependencies }: CliConfig,
): void {
  if (!project[platform]) throw new Error(`No ${platform} project was found.`);
  const unlinked = libraries.filter(
    (name) => !dependencies[name]?.platforms[platform],
  );
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${platform}: ${libraries.length} libraries are autolinked`);
}

function checkCodegen(platform: Platform, libraries: string[]): void {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'build/codegen',
    platform,
  );
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli([
    'codegen',
    ...['--platform', platform],
    ...['--outputPath', outputDirectory],
  ]);

  const generatedPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames = libraries
    .flatMap(
      (name) => readManifest(getPackageDirectory(name)).codegenConfig ?? [],
    )
    .filter((config) => !config.includesGeneratedCode)
    .map((config) => config.name);
  const missing = specNames.filter(
    (name) => !generatedPaths.some((filePath) => filePath.includes(name)),
  );
  if (missing.length > 0) {
    throw new Error(`No ${platform} codegen output for ${missing.join(', ')}`);
  }
  console.log(`${platform}: codegen generated ${specNames.length} specs`);
}

const nativeLibraries = listNativeLibraries();
checkPrivacyDeclarations(nativeLibraries);
checkPlatformProps();
const cliConfig = JSON.parse(runReactNativeCli(['config'])) as CliConfig;
for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativeLibraries, cliConfig);
  checkCodegen(platform, nativeLibraries);
}
