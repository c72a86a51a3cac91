import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs a TypeScript program until it prints "Listening on <url>". Rejects if it ends first. */
export async function spawnListener(file: string, cwd: string, environment = {}) {
  const child = spawn(process.execPath, ['-r', '@swc-node/register', file], {
    cwd,
    env: { ...process.env, NO_COLOR: '1', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk;
      const address = /Listening on (\S+)\s/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exitCode.then((code) => reject(new Error(`Exited with ${code}:\n${output}`)));
  });
  return {
    url,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** The real server in a process of its own, as `npm run server` starts it. */
export const spawnServer = (environment: Record<string, string>) =>
  spawnListener('src/main.ts', join(__dirname, '../../server'), environment);
