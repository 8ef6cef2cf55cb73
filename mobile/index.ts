import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { defineBackgroundSync } from './src/device/background-sync';
import { startPhoneServices } from './src/device/phone-services';
import { linkedPhoneOf } from './src/features/simple-mode/sync/linked-phone';
import { Root } from './src/root';

const services = startPhoneServices();

defineBackgroundSync(() => linkedPhoneOf(services).sync());
registerRootComponent(() => createElement(Root, { services }));
