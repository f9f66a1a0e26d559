import { registerRootComponent } from 'expo';

import App from './App';
import enableOfflineStart from './src/utils/enableOfflineStart';

registerRootComponent(App);
enableOfflineStart();
