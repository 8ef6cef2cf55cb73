import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { Root } from '@/root';

import { createBrowserServices } from './browser-services';
import { FrontPage } from './front-page';
import { readPhoneSettings, type PhoneSettings } from './phone-settings';

async function startPhone(settings: PhoneSettings) {
  const services = await createBrowserServices(settings);
  // For the browser's console, as in `services.network.goOffline()`, and for the screenshots.
  Object.assign(window, { services, Dimensions });
  dispatchEvent(new Event('phoneready'));
  registerRootComponent(() => <Root services={services} />);
}

function showFrontPage() {
  const query = location.search;
  // Left in the address, a session would start its phone afresh at every reload.
  const address = new URL(location.href);
  address.searchParams.delete('token');
  address.searchParams.delete('deviceToken');
  history.replaceState(null, '', address);
  registerRootComponent(() => <FrontPage query={query} />);
}

const settings = readPhoneSettings();
if (settings) void startPhone(settings);
else showFrontPage();
