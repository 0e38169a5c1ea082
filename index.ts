import { createDeviceServices } from '@/lib/services/expo/createDeviceServices';

import { registerApp } from './registerApp';

registerApp(createDeviceServices());
