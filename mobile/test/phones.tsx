import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import { View } from 'react-native';

import { Root } from '@/root';

import { createServices, startRun } from './services';

const routes = requireContext(path.join(__dirname, '../src/app'));

// All of a test's phones share one tree, since presses reach only the tree rendered last.
const slots = [];
let tree;

async function showPhones() {
  const phones = (
    <View>
      {slots.map(({ name, app }) => (
        <View key={name} aria-label={name}>
          {app}
        </View>
      ))}
    </View>
  );
  if (tree) await tree.rerender(phones);
  else tree = await render(phones);
}

/**
 * Opens the app on a new phone: a visitor's, unless `token` or `deviceToken` is given. `prepare`
 * gets the phone's services before the app starts. The result has Testing Library's queries.
 */
export async function openPhone(server, { path: firstPath, prepare, ...settings } = {}) {
  const services = await createServices(server, settings);
  await prepare?.(services);
  const slot = { name: `Test device ${slots.length + 1}`, services };
  slots.push(slot);

  async function launch(location = '/') {
    slot.run = startRun(services);
    slot.app = <Root services={slot.run.services} routes={routes} location={location} />;
    await showPhones();
  }

  async function kill() {
    slot.run.kill();
    slot.app = null;
    await showPhones();
  }

  await launch(firstPath);
  const queries = within(screen.getByLabelText(slot.name));

  return {
    ...queries,
    services,
    kill,
    reopen: (location) => kill().then(() => launch(location)),
    press: async (name, role = /^(button|tab|link|radio|checkbox|switch)$/) =>
      fireEvent.press(await queries.findByRole(role, { name, disabled: false })),
    type: async (label, text) => fireEvent.changeText(await queries.findByLabelText(label), text),
    goOffline: () => act(services.network.goOffline),
    goOnline: () => act(services.network.goOnline),
    /** What it has sent so far, as in `GET /account`. */
    requests: () =>
      services.server.requests.map(({ method, url }) => `${method} ${url.replace(server.url, '')}`),
  };
}

export function openCaregiverPhone({ server, caregiver }, options = {}) {
  return openPhone(server, { token: caregiver.token, ...options });
}

export function openRelativePhone({ server, relativePhone }, options = {}) {
  return openPhone(server, { deviceToken: relativePhone.token, ...options });
}

/** Moves the server's clock and every phone's, and runs the server's jobs for that minute. */
export async function moveClocks(server, instant) {
  await server.clock.advanceTo(instant);
  await act(() => slots.forEach(({ services }) => services.clock.tick()));
}

export async function closePhones() {
  for (const { run } of slots.splice(0)) run.kill();
  tree = undefined;
  await cleanup();
}
