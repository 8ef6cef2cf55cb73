import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { startPhoneServices } from './src/device/phone-services';
import { Root } from './src/root';

const services = startPhoneServices();

registerRootComponent(() => createElement(Root, { services }));
