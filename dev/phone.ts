// The entry of an offline phone build, in which the stand-ins take the backend's place.
import { Storage } from '@op-engineering/op-sqlite';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/app/app';
import { createPhoneServices } from '../src/platform/phone-services';
import { localBackend } from './local/backend';

const phone = createPhoneServices();
const ledger = new Storage({ name: 'local-orders.db' });
const services = { ...phone, ...localBackend(phone.catalogueFile, ledger) };

registerRootComponent(() => createElement(App, { services }));
