import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { createDeviceServices } from '@/services/device-services';

registerRootComponent(createApp(createDeviceServices()));
