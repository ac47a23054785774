import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/app';
import { createPhoneServices } from './src/platform/phone-services';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
