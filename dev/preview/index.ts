import './browserWorkarounds';

import { App } from '@tendero/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { previewAdapters } from './adapters/previewAdapters';

const apiUrl = window.previewApiUrl ?? `http://${window.location.hostname}:8000`;

registerRootComponent(() => createElement(App, { adapters: previewAdapters, apiUrl }));
