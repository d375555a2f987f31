import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

export interface Child {
  process: ChildProcess;
  output: () => string;
  /** Resolves to the first match in its output, and rejects if it ends without one. */
  prints: (pattern: RegExp) => Promise<string>;
  exitCode: Promise<number | null>;
  kill: () => Promise<void>;
}

/** Starts a program that sees only the given settings. */
export function startChild(command: string, args: string[], env: Record<string, string> = {}): Child {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...env } });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  return {
    process: child,
    output: () => output,
    exitCode,
    prints: (pattern) =>
      new Promise((resolve, reject) => {
        function look(): void {
          const match = pattern.exec(output);
          if (match) resolve(match[0]);
          else child.stdout.once('data', look);
        }
        look();
        exitCode.then(
          () => reject(new Error(`${command} ended before printing ${pattern}:\n${output}`)),
          reject,
        );
      }),
    async kill() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}
