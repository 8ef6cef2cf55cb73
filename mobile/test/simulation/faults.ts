const { importFromServer } = globalThis.outsideJest;

const NEVER = Promise.withResolvers().promise;

/** Puts a poor network, and a server process that can be restarted, in front of the phone. */
export async function startFaults({ family, phone, dice }) {
  const { startTestServer } = await importFromServer('test/test-server.ts');
  const { network, clock } = phone.services;
  let server = await startTestServer({ beside: family.server });
  let killed = Promise.withResolvers();

  function loseSignal() {
    network.goOffline();
    throw new TypeError('Network request failed');
  }

  function killApp() {
    phone.restart();
    killed.resolve();
    killed = Promise.withResolvers();
  }

  async function stop() {
    await server.stop();
    family.server.logs.push(...server.logs);
  }

  phone.intercept(async (_path, pass) => {
    if (dice.chance(0.05)) loseSignal();
    const reply = await pass(server.url);
    if (dice.chance(0.05)) loseSignal();
    if (dice.chance(0.95)) return reply;
    killApp();
    return NEVER;
  });

  return {
    /** Ends when the sync does, or when the app is killed in the middle of it. */
    sync: () => Promise.race([phone.sync(), killed.promise]),
    runMinuteJob: () => server.runJob('minute'),
    stop,
    mishaps: {
      killApp,
      setClockBack: () => clock.advance({ minutes: -dice.between(5, 120) }),
      async restartServer() {
        await stop();
        server = await startTestServer({ beside: family.server });
      },
    },
  };
}
