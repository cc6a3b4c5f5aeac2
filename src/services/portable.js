import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import { v4 } from 'uuid';
import { clock } from './clock';
import { images } from './images';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { sqlite } from './sqlite';

/** The services that work wherever Expo runs. Each entry adds the rest. */
export const portableServices = {
  clock,
  images,
  lifecycle,
  network,
  photoPicker,
  sqlite,
  storage: AsyncStorage,
  version: Constants.expoConfig.version,
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  openLink: (url) => Linking.openURL(url),
  tapFeedback: () => impactAsync(ImpactFeedbackStyle.Light),
};
