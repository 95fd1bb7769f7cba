/* eslint-disable @typescript-eslint/no-require-imports --
   The keychain has no browser build, so each entry is loaded only on its own platform. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
    require('./browser/entry');
} else {
    require('./phoneEntry');
}
