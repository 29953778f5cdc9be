import '@expo/metro-runtime';
import './browser-compatibility';
import { registerRootComponent } from 'expo';
import { DevRoot } from './dev-root';

registerRootComponent(DevRoot);
