const { importFromServer } = globalThis.outsideJest;

const running = [];

/** The real server on a fresh database. It runs in Node itself, outside Jest's sandbox. */
export async function startServer(options = {}) {
  const { startTestServer } = await importFromServer('test/test-server.ts');
  const server = await startTestServer(options);
  running.push(server);
  return server;
}

export async function stopServers() {
  await Promise.all(running.splice(0).map((server) => server.stop()));
}

/** A caregiver's API client, who has consented unless `consent` is false. */
export async function signUp(server, account = {}) {
  const families = await importFromServer('test/families.ts');
  return families.signUp(server, account);
}

/** A server with Lucía, who looks after Carmen, whose phone is linked. */
export async function newFamily({ now, ...relativeFields } = {}) {
  const { createFamily } = await importFromServer('test/families.ts');
  return createFamily(await startServer({ now }), relativeFields);
}
