import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './services/createDeviceServices';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(DeviceApp);
