// Makes the production bundle of each phone and compiles it with hermesc, which
// is as far as a machine without the phone SDKs can go.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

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
  execFileSync(command, args, { cwd: app, stdio: 'inherit' });

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-bundles-'));
try {
  for (const platform of ['ios', 'android']) {
    const bundle = path.join(folder, `${platform}.js`);
    const bytecode = path.join(folder, `${platform}.hbc`);
    run(process.execPath, [
      packageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
    ]);
    run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
    const megabytes = (fs.statSync(bytecode).size / 2 ** 20).toFixed(1);
    console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
  }
} finally {
  fs.rmSync(folder, { recursive: true });
}
