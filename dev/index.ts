import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createBrowserServices } from './createBrowserServices';

registerRootComponent(createApp(createBrowserServices()));
