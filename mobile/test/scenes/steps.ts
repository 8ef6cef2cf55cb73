/**
 * A scene is a list of steps that ends on one state of one screen. The screenshots play each in
 * Chromium and the check on controls plays each under the phone presets, so a step is given the
 * sample family's `stage` and whichever `phone` is in use. Texts are named in English.
 */
export async function play(steps, stage, phone) {
  for (const step of steps) await step(stage, phone);
}

export const press = (name) => (_, phone) => phone.press(name);
export const type = (label, text) => (_, phone) => phone.type(label, text);
export const see = (text) => (_, phone) => phone.see(text);

export const pressKeys = (keys) => (stage, phone) => play(Array.from(keys, press), stage, phone);
export const typePassword = (label) => (stage, phone) => phone.type(label, stage.password);

/** `prepare` gets the phone's services before the app starts. It is sent to Chromium as text. */
export function open(path, { as = 'lucia', prepare = allowNotifications } = {}) {
  return async (stage, phone) => phone.open({ path, prepare, ...(await stage.sessionOf(as)) });
}

export const openAsCarmen = (prepare) => open('/', { as: 'carmen', prepare });
export const openAsVisitor = (path) => open(path, { as: 'visitor' });

export const onPhone = (change) => (_, phone) => phone.change(change);
export const goOffline = onPhone(({ network }) => network.goOffline());

const allowNotifications = ({ push }) => push.grant();
export const neverAsked = ({ push }) => push.forgetAnswer();

export function stallHealthData({ server }) {
  const { fetch } = server;
  server.fetch = (url, init) =>
    url.includes('relativeId=') ? new Promise(() => undefined) : fetch(url, init);
}

export function failHealthData({ server, push }) {
  const { fetch } = server;
  const failure = { code: 'server_error', message: 'Something went wrong on the server.' };
  server.fetch = async (url, init) =>
    url.includes('relativeId=')
      ? new Response(JSON.stringify(failure), { status: 500 })
      : fetch(url, init);
  push.grant();
}

/** Time passes, and Carmen takes what falls due. The sample family's day stands at 07:55. */
export const liveUntil = (time) => (stage) => stage.liveUntil(time);

/** Time passes with no word from Carmen. */
export const waitUntil = (time, daysLater) => (stage) => stage.waitUntil(time, daysLater);

export const phoneReports = (report) => (stage) => stage.reportPhone(report);

export const holdEverything = ({ lucia, relativeId }) =>
  lucia.put('/hold', { relativeId, held: true });
