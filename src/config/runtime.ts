import type { PlatformAdapters } from '@/platform/adapters';

interface Runtime {
  adapters: PlatformAdapters;
  apiUrl: string;
}

// Held outside React, because the message queue and the socket run outside it.
let runtime: Runtime | undefined;

export function setRuntime(value: Runtime): void {
  runtime = value;
}

function getRuntime(): Runtime {
  if (!runtime) throw new Error('setRuntime must be called before the app starts');
  return runtime;
}

export const getAdapters = () => getRuntime().adapters;
export const getApiUrl = () => getRuntime().apiUrl;
