import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { createBrowserServices } from './browser-services';
import { FrontPage } from './front-page';
import { readPhoneSettings, type PhoneSettings } from './phone-settings';

async function startPhone(settings: PhoneSettings) {
  const services = await createBrowserServices(settings);
  // For the browser's console, as in `services.network.goOffline()`.
  Object.assign(window, { services });
  registerRootComponent(() => <Root services={services} />);
}

const settings = readPhoneSettings();
if (settings) void startPhone(settings);
else registerRootComponent(FrontPage);
