import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runReactNativeCli, runTool } from './runTool';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ) as IndexedSourceMap;
  const relativePaths = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(PROJECT_DIRECTORY, source));
  if (!relativePaths.includes(path.join('src', 'App.tsx'))) {
    throw new Error(`${sourceMapPath} does not name src/App.tsx.`);
  }
  return relativePaths.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + path.sep)),
  );
}

function bundlePlatform(platform: string): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The same flags as the Gradle and Xcode release builds, which leave minification to Hermes.
  runReactNativeCli([
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  const developmentSources = listDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }

  runTool(HERMESC_PATH, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const sizeMib = statSync(bytecodePath).size / 1024 / 1024;
  console.log(`${platform}: ${sizeMib.toFixed(2)} MiB of Hermes bytecode`);
}

bundlePlatform('android');
bundlePlatform('ios');
