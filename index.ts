import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhoneServices } from './src/adapters/phone-services';
import { App } from './src/App';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
