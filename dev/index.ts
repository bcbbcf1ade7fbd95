import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyPageStyles } from './preview/pageStyles';

async function launchPreview(): Promise<void> {
  applyPageStyles();
  const services = await createPreviewServices();
  registerRootComponent(() => createElement(App, { services }));
}

void launchPreview();
