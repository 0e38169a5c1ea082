import { LogBox } from 'react-native';

import { createDeviceServices } from '@/lib/services/expo/createDeviceServices';

import { registerApp } from './registerApp';

// NativeWind reads this component while it registers. The app never renders one.
LogBox.ignoreLogs(['ImageBackground is deprecated']);

registerApp(createDeviceServices());
