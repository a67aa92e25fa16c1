import { registerRootComponent } from 'expo';
import './src/services/reminders/topUpTask';
import { App } from './App';
import './src/services/recording/locationTask';

registerRootComponent(App);
