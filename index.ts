import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { tabletGlass } from '@/components/editor/canvas/tabletGlass';
import { createServices } from '@/services';
import { tabletAdapters } from '@/services/tablet';

registerRootComponent(createApp(createServices(tabletAdapters()), tabletGlass));
