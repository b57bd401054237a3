import {type ChildProcess, spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

import {CommandError} from './CommandError';
import {ServerOutput} from './ServerOutput';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 20_000;

interface ProcessOptions extends Pick<SpawnOptions, 'cwd'> {
  command: string;
  args: string[];
  env?: Record<string, string>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || !isRunning(child)) {
    return;
  }
  process.kill(-child.pid, 'SIGINT');
  await Promise.race([once(child, 'exit'), setTimeout(STOP_TIMEOUT_MS)]);
  if (isRunning(child)) {
    process.kill(-child.pid, 'SIGKILL');
  }
}

/** Owns a command's child processes and servers, so that one call stops them all. */
export class Supervisor {
  private readonly cleanups: (() => unknown)[] = [];
  private readonly failureController = new AbortController();
  private isStopping = false;

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Resolves to the exit code. */
  async runProcess(options: ProcessOptions): Promise<number> {
    const [exitCode] = await once(this.spawnProcess(options, 'inherit'), 'exit');
    return exitCode ?? 1;
  }

  /** Resolves once the server prints `readyPattern`. If it exits first, its output is shown. */
  async startServer(name: string, readyPattern: RegExp, options: ProcessOptions): Promise<void> {
    const child = this.spawnProcess(options, 'pipe');
    const output = new ServerOutput(child, readyPattern);
    child.once('close', (exitCode, signal) => {
      if (!this.isStopping) {
        output.printStartLog();
        this.failureController.abort(new CommandError(`${name} exited (${exitCode ?? signal}).`));
      }
    });
    if (!(await Promise.race([output.waitUntilReady(), setTimeout(START_TIMEOUT_MS, false)]))) {
      output.printStartLog();
      throw new CommandError(`${name} was not ready after ${START_TIMEOUT_MS} ms.`);
    }
  }

  /** Rejects when a server exits, and stays pending otherwise. */
  async watchServers(): Promise<never> {
    const {signal} = this.failureController;
    if (!signal.aborted) {
      await once(signal, 'abort');
    }
    throw signal.reason;
  }

  async stopAll(): Promise<void> {
    this.isStopping = true;
    await Promise.allSettled(this.cleanups.splice(0).map(async (cleanup) => cleanup()));
  }

  private spawnProcess(
    {command, args, cwd, env}: ProcessOptions,
    output: 'inherit' | 'pipe',
  ): ChildProcess {
    if (this.isStopping) {
      throw new CommandError(`${command} was not started: the command is stopping.`);
    }
    // In its own process group, the child gets one SIGINT from `stopAll` and none from the
    // terminal. On a second SIGINT the Firebase CLI exits and leaves its Java process running.
    const child = spawn(command, args, {
      cwd,
      env: {...process.env, ...env},
      detached: true,
      stdio: ['ignore', output, output],
    });
    this.addCleanup(() => stopProcess(child));
    return child;
  }
}
