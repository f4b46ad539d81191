import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { LOOPBACK_ADDRESS } from './network.js';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const START_TIMEOUT_MS = 20_000;

const listeningEntrySchema = z.object({ msg: z.literal('Listening'), port: z.int(), pid: z.int() });
type ListeningEntry = z.infer<typeof listeningEntrySchema>;

const packageSchema = z.object({ scripts: z.object({ start: z.string().startsWith('node ') }) });

export interface ProductionProcess {
  pid: number;
  port: number;
  url: string;
  /** Sends signal (default SIGTERM). Resolves to the exit code, or to null if it was killed. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function parseListeningEntry(logLine: string): ListeningEntry | undefined {
  try {
    return listeningEntrySchema.parse(JSON.parse(logLine));
  } catch {
    return undefined;
  }
}

/** Returns the flags and the entry file that `npm start` passes to node. */
function readStartArguments(): string[] {
  const packageText = readFileSync(path.join(SERVER_DIRECTORY, 'package.json'), 'utf8');
  return packageSchema.parse(JSON.parse(packageText)).scripts.start.split(/\s+/).slice(1);
}

/**
 * Starts the output of `npm run build` on loopback, on a free port unless environment sets PORT.
 * The process inherits no variable. Rejects with its stderr if it exits before it listens.
 */
export async function startProductionProcess(
  environment: NodeJS.ProcessEnv,
  extraNodeFlags: string[] = [],
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, [...extraNodeFlags, ...readStartArguments()], {
    cwd: SERVER_DIRECTORY,
    env: { PORT: '0', ...environment, HOST: LOOPBACK_ADDRESS },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let stderr = '';
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => (stderr += chunk));
  // logReader stays open after the start, so that the log never fills the pipe.
  const logReader = createInterface({ input: child.stdout });

  const startTimeout = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);
  const { pid, port } = await new Promise<ListeningEntry>((resolve, reject) => {
    logReader.on('line', (line) => {
      const entry = parseListeningEntry(line);
      if (entry) resolve(entry);
    });
    child.once('error', reject);
    child.once('close', (code, signal) => {
      const cause = signal ?? `code ${String(code)}`;
      reject(new Error(`The server exited with ${cause} before listening:\n${stderr}`));
    });
  }).finally(() => {
    clearTimeout(startTimeout);
    logReader.removeAllListeners('line');
  });

  return {
    pid,
    port,
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
