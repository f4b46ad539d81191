import './global.css';
import { registerRootComponent } from 'expo';
import { parseApiUrl } from '@/config/api-url';
import { createApp } from '@/create-app';
import { nativeAdapters } from '@/platform/native-adapters';

registerRootComponent(createApp(nativeAdapters, parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
