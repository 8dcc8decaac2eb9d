import './preview.css';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createApp } from '@/createApp';

import { createBrowserServices } from './createBrowserServices';

// A hosted login returns to the preview in a popup, which passes its URL to the opener.
maybeCompleteAuthSession();

registerRootComponent(createApp(createBrowserServices()));
