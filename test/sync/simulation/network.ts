import { BackendError } from '@/contract/backend';

const UNRELIABLE = ['push', 'pull', 'refresh'];

/** Holds every sync call until the simulation moves it, so a seed replays exactly. */
export function createNetwork(server, dice) {
  const travelling = [];
  const send = (call) => travelling.push(call);
  const unheard = () => undefined;
  let reliable = false;

  const held = UNRELIABLE.map((method) => [
    method,
    (...args) => {
      const reachServer = () => server[method](...structuredClone(args));
      if (reliable) return reachServer();
      return new Promise((resolve, reject) => send({ reachServer, resolve, reject }));
    },
  ]);

  async function deliver(call) {
    if (call.outcome?.status === 'fulfilled') return call.resolve(call.outcome.value);
    if (call.outcome) return call.reject(call.outcome.reason);
    const [outcome] = await Promise.allSettled([call.reachServer()]);
    if (call.resolve !== unheard) send({ ...call, outcome });
  }

  return {
    backend: { ...server, ...Object.fromEntries(held) },
    isBusy: () => travelling.length > 0,

    /** Takes one call a leg further: there, back, nowhere, late or twice. */
    async move(trouble) {
      const [call] = travelling.splice(dice.between(0, travelling.length - 1), 1);
      if (!call) return;
      if (call.resolve === unheard && dice.chance(0.8)) return send(call);
      if (!dice.chance(trouble)) return deliver(call);

      const fate = dice.pick(call.outcome ? ['lost'] : ['lost', 'late', 'repeated']);
      if (fate !== 'lost') send({ ...call, resolve: unheard, reject: unheard });
      if (fate === 'repeated') return deliver(call);
      call.reject(new BackendError(dice.pick(['offline', 'timeout'])));
    },

    async becomeReliable() {
      reliable = true;
      while (travelling.length) await deliver(travelling.shift());
    },
  };
}
