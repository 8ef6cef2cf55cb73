import { afterAll, expect, test } from 'vitest';

import { addressed, everyRoute, setScene } from '../test/every-route.ts';
import { createFamily, PASSWORD, signUp } from '../test/families.ts';
import { startTestServer } from '../test/test-server.ts';

const server = await startTestServer();
await server.runJob('minute');
afterAll(() => server.stop());

const IN = 'let in';

// prettier-ignore
const CALLERS =           ['stranger', 'noConsent', 'withdrawn', 'removed', 'otherFamily', 'otherPhone', 'replacedPhone', 'phone', 'sibling', 'owner'];
// prettier-ignore
const ANSWERS = {
  anyone:                 [IN,         IN,          IN,          IN,        IN,            IN,           IN,              IN,      IN,        IN],
  anyCaregiver:           [401,        IN,          IN,          IN,        IN,            403,          401,             403,     IN,        IN],
  anyConsentingCaregiver: [401,        403,         403,         IN,        IN,            403,          401,             403,     IN,        IN],
  anyConsentingOrPhone:   [401,        403,         403,         IN,        IN,            IN,           401,             IN,      IN,        IN],
  circle:                 [401,        404,         404,         404,       404,           403,          401,             403,     IN,        IN],
  consentingCircle:       [401,        403,         403,         404,       404,           403,          401,             403,     IN,        IN],
  circleOrPhone:          [401,        403,         403,         404,       404,           404,          401,             IN,      IN,        IN],
  owner:                  [401,        404,         404,         404,       404,           403,          401,             403,     403,       IN],
  consentingOwner:        [401,        403,         403,         404,       404,           403,          401,             403,     403,       IN],
  anyPhone:               [401,        403,         403,         403,       403,           IN,           401,             IN,      403,       403],
};

/** Everyone who has no business with the scene's relative. */
async function outsidersOf({ addSibling, caregiver, relativeId, replacedPhone }) {
  const withdrawn = await addSibling();
  await withdrawn.put('/consent', { healthDataGranted: false, textVersion: 1, password: PASSWORD });
  const removed = await addSibling();
  await caregiver.delete(`/relatives/${relativeId}/circle/${removed.id}`);
  const others = await createFamily(server);
  return {
    stranger: server.client(),
    noConsent: await signUp(server, { consent: false }),
    withdrawn,
    removed,
    otherPhone: others.relativePhone,
    otherFamily: others.caregiver,
    replacedPhone,
  };
}

async function askEach(callers, { route, requestIn }, scene) {
  const answers = {};
  for (const [name, client] of Object.entries(callers)) {
    answers[name] = await client.send(...addressed(route, requestIn(scene)));
  }
  return answers;
}

/** A 400 or a 409 is about the request, such as a made-up code, so the caller got past the door. */
function verdictOf({ status }) {
  return status < 300 || status === 400 || status === 409 ? IN : status;
}

test('the walk covers every route', async () => {
  const { paths } = await server.client().get('/openapi.json');

  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(everyRoute.map(({ route }) => route).sort()).toEqual(served.sort());
});

test.each(everyRoute)('$route is only for $audience', async (route) => {
  const [scene, ownersScene] = [await setScene(server), await setScene(server)];

  const outside = await askEach(await outsidersOf(scene), route, scene);
  const answers = {
    ...outside,
    ...(await askEach({ phone: scene.relativePhone, sibling: scene.sibling }, route, scene)),
    ...(await askEach({ owner: ownersScene.caregiver }, route, ownersScene)),
  };

  expect(CALLERS.map((caller) => verdictOf(answers[caller]))).toEqual(ANSWERS[route.audience]);
  expect(JSON.stringify(outside)).not.toMatch(new RegExp(`Secreta|${scene.relativeId}`));
});
