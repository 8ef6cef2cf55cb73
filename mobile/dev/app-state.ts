import { createListeners } from './listeners';

export function createAppState() {
  const changes = createListeners<boolean>();
  let inForeground = true;

  function change(next: boolean) {
    inForeground = next;
    changes.emit(next);
  }

  return {
    isInForeground: () => inForeground,
    onChange: changes.subscribe,
    goToBackground: () => change(false),
    comeToForeground: () => change(true),
  };
}
