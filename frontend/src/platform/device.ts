import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import { createHttpClient } from '../api/http-client';
import { afterPaint } from './after-paint';
import { newId } from './new-id';
import type { Device } from './ports';
import { storage } from './storage';
import { vault } from './vault';

// By default netinfo polls a public host to judge the internet. Only our own server's answer counts here.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isWeb = Platform.OS === 'web';

export const device: Device = {
  storage,
  vault,
  newId,
  afterPaint,
  connect: createHttpClient,
  defaultServerUrl: process.env.EXPO_PUBLIC_API_URL || (isWeb ? location.origin : ''),
  // A browser applies its own rule: a page served over HTTPS cannot call plain HTTP.
  allowsPlainHttp: isWeb || __DEV__,

  clock: {
    now: () => Date.now(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  },

  listen(listener) {
    const stopLink = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null) listener(isConnected ? 'linkUp' : 'linkDown');
    });
    const appState = AppState.addEventListener('change', (state) =>
      listener(state === 'active' ? 'foreground' : 'background'),
    );
    return () => {
      stopLink();
      appState.remove();
    };
  },
};
