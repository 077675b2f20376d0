import {
  type Backend,
  BACKEND_TIMEOUT_MS,
  BackendError,
  type BackendErrorCode,
} from '@/contract/backend';

export interface Fault {
  /** The method that it strikes. Left out, any. */
  method?: keyof Backend;
  /** How many calls it strikes: one unless given, and `Infinity` until `clearFaults`. */
  times?: number;
  /** Holds the call back. From 15 seconds on, the caller gets `timeout` instead. */
  delayMs?: number;
  /** `unauthorized` is a 401, `plan_inactive` a 403, and `offline` no answer at all. */
  error?: BackendErrorCode;
  /** The call takes effect although its caller gets the error. */
  replyLost?: boolean;
}

export interface FaultControls {
  addFault(fault: Fault): void;
  clearFaults(): void;
  /** Every method called so far, in order. */
  calls: (keyof Backend)[];
}

async function strike<T>(fault: Fault, call: () => Promise<T>): Promise<T> {
  const delayMs = Math.min(fault.delayMs ?? 0, BACKEND_TIMEOUT_MS);
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  const error = delayMs === BACKEND_TIMEOUT_MS ? 'timeout' : fault.error;
  if (!error) return call();
  if (fault.replyLost) await Promise.allSettled([call()]);
  throw new BackendError(error);
}

/** Puts an unreliable line in front of any backend, the real one too. */
export function withFaults(backend: Backend): Backend & FaultControls {
  let faults: (Fault & { times: number })[] = [];
  const calls: (keyof Backend)[] = [];

  const methods = (Object.keys(backend) as (keyof Backend)[]).map((method) => [
    method,
    (...args: unknown[]) => {
      calls.push(method);
      const call = () => Reflect.apply(backend[method], backend, args);
      const fault = faults.find((each) => each.times > 0 && (each.method ?? method) === method);
      if (!fault) return call();
      fault.times -= 1;
      return strike(fault, call);
    },
  ]);

  return {
    ...(Object.fromEntries(methods) as Backend),
    calls,
    addFault(fault) {
      faults.push({ ...fault, times: fault.times ?? 1 });
    },
    clearFaults() {
      faults = [];
    },
  };
}
