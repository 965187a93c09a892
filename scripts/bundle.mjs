/** Builds each platform's release JavaScript bundle into build/, compiles it and checks it. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const REACT_NATIVE_CLI = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
/** @type {Record<string, string>} */
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

const MAX_BYTECODE_BYTES = 6_000_000;
/** A class is an object key only in the compiled styles; in a component it is a string value. */
const COMPILED_STYLE_KEY = /["']font-display["']:\s*\{/;

/**
 * @typedef {object} BundleFiles
 * @property {string} bundleFile
 * @property {string} sourceMapFile
 * @property {string} bytecodeFile
 */

/**
 * @param {string} executable
 * @param {string[]} commandArguments
 */
function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

/** @param {number} byteCount */
function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/**
 * @param {string} platform
 * @returns {BundleFiles}
 */
function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  return { bundleFile, sourceMapFile, bytecodeFile };
}

/** @param {string} bundleFile */
function assertCompiledStyles(bundleFile) {
  if (!COMPILED_STYLE_KEY.test(readFileSync(bundleFile, 'utf8'))) {
    throw new Error(`${bundleFile} has no compiled NativeWind style for the class font-display`);
  }
}

/** @param {string} sourceMapFile */
function assertNoDevModules(sourceMapFile) {
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  const devModules = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    throw new Error(`${sourceMapFile} lists modules from dev/: ${devModules.join(', ')}`);
  }
}

/** @param {string} bytecodeFile */
function assertBytecodeSize(bytecodeFile) {
  const byteCount = statSync(bytecodeFile).size;
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodeFile} has ${byteCount} bytes; expected under ${MAX_BYTECODE_BYTES}`);
  }
}

// Sequential: loading metro.config.js empties NativeWind's cache, which leaves a concurrent
// bundle without styles.
for (const platform of ['ios', 'android']) {
  const { bundleFile, sourceMapFile, bytecodeFile } = buildBundle(platform);
  const bundleSize = formatMegabytes(statSync(bundleFile).size);
  const bytecodeSize = formatMegabytes(statSync(bytecodeFile).size);
  console.log(`${platform}: JavaScript ${bundleSize}, bytecode ${bytecodeSize}`);

  assertCompiledStyles(bundleFile);
  assertNoDevModules(sourceMapFile);
  assertBytecodeSize(bytecodeFile);
}
