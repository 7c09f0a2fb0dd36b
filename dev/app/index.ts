// Must be the first import, for Fast Refresh on the web.
import '@expo/metro-runtime';

import { registerDevApp } from './register-dev-app';

registerDevApp();
