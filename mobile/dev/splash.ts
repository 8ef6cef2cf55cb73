export function createSplash() {
  const splash = {
    isShown: true,
    hide: () => {
      splash.isShown = false;
    },
  };
  return splash;
}
