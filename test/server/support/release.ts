import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../../..');

type Settings = Record<string, string>;

export interface Program {
  process: ChildProcess;
  /** Standard output and standard error so far. */
  output(): string;
  exitCode: Promise<number | null>;
}

export type RunningServer = Program & { url: string };

/** The production build, in a folder outside the checkout. */
export interface Release {
  folder: string;
  run(script: string, args: string[], settings: Settings): Program;
  startServer(settings: Settings): Promise<RunningServer>;
  stopAll(): Promise<void>;
  remove(): Promise<void>;
}

/** Runs Node with only these settings, and PostgreSQL's own. */
export function runNode(cwd: string, args: string[], settings: Settings): Program {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  const env = { ...Object.fromEntries(inherited), ...settings, NODE_ENV: 'production' as const };
  const child = spawn(process.execPath, args, { cwd, env });
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  return {
    process: child,
    output: () => Buffer.concat(chunks).toString(),
    exitCode: once(child, 'close').then(([code]) => code),
  };
}

export function addressOnceListening(server: Program): Promise<string> {
  return new Promise((resolve, reject) => {
    server.process.stdout?.on('data', function look() {
      const url = /listening at (\w+:\/\/[\d.:]+)/.exec(server.output())?.[1];
      if (!url) return;
      server.process.stdout?.off('data', look);
      resolve(url);
    });
    server.exitCode.then(() => reject(new Error(`The server stopped: ${server.output()}`)));
  });
}

export async function buildRelease(): Promise<Release> {
  const folder = await mkdtemp(path.join(tmpdir(), 'kadebook-server-'));
  await promisify(execFile)(process.execPath, ['--import=tsx', 'server/build.ts', folder], {
    cwd: ROOT,
  });
  // All that `npm install` would bring to the folder.
  const addon = 'node_modules/@node-rs';
  await cp(path.join(ROOT, addon), path.join(folder, addon), { recursive: true });

  const started: Program[] = [];
  const release: Release = {
    folder,
    run(script, args, settings) {
      const program = runNode(folder, [script, ...args], settings);
      started.push(program);
      return program;
    },
    async startServer(settings) {
      const server = release.run('main.js', [], { PORT: '0', ...settings });
      return { ...server, url: await addressOnceListening(server) };
    },
    async stopAll() {
      for (const program of started.splice(0)) {
        program.process.kill('SIGKILL');
        await program.exitCode;
      }
    },
    async remove() {
      await release.stopAll();
      await rm(folder, { recursive: true });
    },
  };
  return release;
}
