// Builds and checks the release JavaScript of both platforms. It needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  assertBytecodeSize,
  assertNoDuplicateModules,
  assertReleaseSources,
  type AutolinkingReport,
} from './bundle-checks';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
// These bundles are checked and never shipped, but the entry point refuses to start without a URL.
const PLACEHOLDER_API_URL = 'https://api.example.com';
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
}

/** Returns the command's standard output. A non-zero exit prints that output and throws. */
function runCommand(command: string, args: string[]): string {
  try {
    return execFileSync(command, args, {
      cwd: MOBILE_DIRECTORY,
      env: {
        EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL,
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  } catch (error) {
    console.error((error as { stdout?: string }).stdout ?? '');
    throw new Error(`Command failed: ${command} ${args.join(' ')}`, { cause: error });
  }
}

function runNodeScript(packageName: string, scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [resolvePackageFile(packageName, scriptPath), ...args]);
}

function verifyAutolinking(): void {
  const output = runNodeScript('expo', 'bin/autolinking', ['verify', '--json']);
  assertNoDuplicateModules(JSON.parse(output) as AutolinkingReport);
  console.log('autolinking: no duplicate native modules');
}

function verifyCodegen(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'steadykin-codegen-'));
  try {
    runNodeScript('react-native', 'scripts/generate-codegen-artifacts.js', [
      `--path=${MOBILE_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
  console.log('codegen: no errors');
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath)
    throw new Error(`hermes-compiler has no binary for platform=${process.platform}`);
  // As in a native release build, -output-source-map moves debug information out of the bytecode.
  const args = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath];
  runCommand(resolvePackageFile('hermes-compiler', compilerPath), args);
}

function bundlePlatform(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runNodeScript('expo', 'bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', path.join(MOBILE_DIRECTORY, 'index.ts')],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assertReleaseSources(platform, sources, REPOSITORY_DIRECTORY);

  compileBytecode(bundlePath, bytecodePath);
  const sizeBytes = statSync(bytecodePath).size;
  assertBytecodeSize(platform, sizeBytes);
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} sources`
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
verifyAutolinking();
verifyCodegen();
for (const platform of PLATFORMS) bundlePlatform(platform);
