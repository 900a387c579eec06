import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepAppShell } from './src/api/appShell';

keepAppShell();
registerRootComponent(App);
