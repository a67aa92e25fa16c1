import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type * as Screens from './App';
import './src/services/recording/locationTask';
import './src/services/reminders/topUpTask';
import './src/services/sync/uploadTask';
import './src/services/voice/announcer';

/** A launch in the background draws nothing, and so loads only the tasks above: no screen, and no Mapbox. */
function Root() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would delay the first screen.
  const { App } = require('./App') as typeof Screens;
  return createElement(App);
}

registerRootComponent(Root);
