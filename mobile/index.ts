import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/services/recording/locationTask';

registerRootComponent(App);
