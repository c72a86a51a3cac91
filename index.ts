import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createServices } from '@/services';
import { tabletAdapters } from '@/services/tablet';

registerRootComponent(createApp(createServices(tabletAdapters())));
