import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { closePhones, openPhone } from './phones';
import { scenes } from './scenes/scenes';
import { play } from './scenes/steps';

let family;
let stage;

beforeAll(async () => {
  const { prepareSampleFamily } =
    await globalThis.outsideJest.importFromServer('test/sample-stage.ts');
  family = await prepareSampleFamily();
});
beforeEach(async () => {
  stage = await family.newStage();
});
afterEach(async () => {
  await closePhones();
  await stage.server.stop();
});
afterAll(() => family.drop());

test.each(Object.keys(scenes))('on %s, every control has a role and a label', async (name) => {
  await play(scenes[name], stage, createScenePhone());

  expect(
    controls()
      .map(asAnnounced)
      .filter(({ role, label }) => !role || !label),
  ).toEqual([]);
});

/** Whatever takes a touch or typing, found by its handlers and not by what it claims to be. */
function controls() {
  const handlers = ['onClick', 'onPress', 'onChangeText', 'onChange'];
  return screen.container
    .queryAll(({ props }) => handlers.some((handler) => props[handler]))
    .filter((control) => !isHiddenFromAccessibility(control) && !isHiddenUnlink(control));
}

/** The header on the relative's phone takes a long press, which is meant not to be found. */
function isHiddenUnlink(control) {
  return control.props.accessible === false && within(control).queryByRole('heading') !== null;
}

function asAnnounced(control) {
  const { type, props } = control;
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel ?? textOf(control),
  };
}

function textOf(node) {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

function createScenePhone() {
  let phone;
  const lastOf = (text, find) =>
    waitFor(() => {
      const found = find().at(-1);
      if (!found) throw new Error(`"${text}" is not on the screen`);
      return found;
    });
  const named = (text) => [...screen.queryAllByText(text), ...screen.queryAllByLabelText(text)];
  const isEnabled = ({ props }) => !props.accessibilityState?.disabled;
  const control = (name) =>
    lastOf(name, () =>
      controls()
        .filter(
          (one) => asAnnounced(one).label === name || within(one).queryAllByText(name).length > 0,
        )
        .filter(isEnabled),
    );

  return {
    async open(options) {
      phone = await openPhone(stage.server, { timeZone: 'Europe/Madrid', ...options });
    },
    press: async (name) => fireEvent.press(await control(name)),
    hold: async (text) => fireEvent(await screen.findByText(text), 'longPress'),
    type: async (label, text) => fireEvent.changeText(await control(label), text),
    see: (text) => lastOf(text, () => named(text)),
    read: async (pattern) => textOf(await screen.findByText(pattern)),
    change: (change) => act(() => change(phone.services)),
  };
}
