import { AppRegistry } from 'react-native';
import { launch } from './src/launch';
import { phoneServices } from './src/native/phoneServices';

const { Root } = launch(phoneServices);
AppRegistry.registerComponent('Milkmark', () => Root);
