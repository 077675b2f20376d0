import { buildSync } from 'esbuild';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { engines } from '../package.json';
import { name, version } from './package.json';

// A native addon cannot be bundled. Every other library is, at the version in the lock file.
const ARGON2 = '@node-rs/argon2';

const outdir = path.resolve(process.argv[2] ?? path.join(__dirname, '../dist/server'));

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [ARGON2],
});

cpSync(path.join(__dirname, 'src/db/migrations'), path.join(outdir, 'migrations'), {
  recursive: true,
});

const argon2: { version: string } = JSON.parse(
  readFileSync(require.resolve(`${ARGON2}/package.json`), 'utf8'),
);
const manifest = {
  name,
  version,
  private: true,
  engines,
  scripts: { start: 'node main.js', admin: 'node admin.js' },
  dependencies: { [ARGON2]: argon2.version },
};
writeFileSync(path.join(outdir, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
