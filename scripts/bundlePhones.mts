// Makes the production bundle of each phone and compiles it with hermesc, which
// is as far as a machine without the phone SDKs can go.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const app = path.join(import.meta.dirname, '../app');
const { resolve } = createRequire(path.join(app, 'package.json'));
const packageFile = (name: string, file: string) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), file);

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = packageFile(
  'hermes-compiler',
  `hermesc/${HERMESC[process.platform] ?? 'linux64-bin/hermesc'}`,
);

const run = (command: string, args: string[]) =>
  promisify(execFile)(command, args, { cwd: app });

async function compile(platform: string, folder: string) {
  const bundle = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  const { stderr: warnings } = await run(process.execPath, [
    packageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
  ]);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (fs.statSync(bytecode).size / 2 ** 20).toFixed(1);
  console.log(`${warnings}${platform}: ${megabytes} MB of Hermes bytecode`);
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-bundles-'));
try {
  // Side by side, since on two cores Metro and hermesc each use only one.
  await Promise.all(['ios', 'android'].map(name => compile(name, folder)));
} finally {
  fs.rmSync(folder, { recursive: true });
}
