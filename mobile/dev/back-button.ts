import { createListeners } from './listeners';

export function createBackButton() {
  const presses = createListeners<undefined>();
  return { onPress: presses.subscribe, press: () => presses.emit(undefined) };
}
