import { View } from 'react-native';

/** Keeps its props, so that a test can read the address and play the web view's events. */
export const WebView = View;
