export function createLinks() {
  const opened: string[] = [];
  const links = {
    opened,
    timesSettingsOpened: 0,
    /** Set it to false for a phone with no app that takes the address. */
    hasApp: true,
    open: async (url: string): Promise<boolean> => {
      if (links.hasApp) opened.push(url);
      return links.hasApp;
    },
    openSettings: async () => {
      links.timesSettingsOpened += 1;
    },
  };
  return links;
}
