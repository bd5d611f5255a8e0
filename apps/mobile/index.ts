import { registerRootComponent } from 'expo';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/device/phone/apiUrl';
import { phoneAdapters } from './src/device/phone/phoneAdapters';

void preventAutoHideAsync();

const apiUrl = getApiUrl();

registerRootComponent(() => createElement(App, { adapters: phoneAdapters, apiUrl, onReady: hideAsync }));
