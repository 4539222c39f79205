// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { Appearance, useWindowDimensions } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services/Services';
import { companions } from './companions';
import { files } from './files';
import { onLink } from './links';
import { PhoneDatePicker } from './PhoneDatePicker';
import { PhoneModalLayer } from './PhoneModalLayer';
import { region } from './region';
import { storage } from './storage';

export const phoneServices: Services = {
  now: () => Date.now(),
  storage,
  region,
  companions,
  files,
  DatePicker: PhoneDatePicker,
  ModalLayer: PhoneModalLayer,
  playLogHaptic: () => trigger('impactLight'),
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  useTextScale: () => useWindowDimensions().fontScale,
  onLink,
};
