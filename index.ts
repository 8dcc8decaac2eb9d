import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createNativeServices } from '@/services/native/createNativeServices';

registerRootComponent(createApp(createNativeServices()));
