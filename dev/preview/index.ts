import '@expo/metro-runtime';

import { registerApp } from '@catkin/mobile/src/register-app';
import { Platform } from 'react-native';

import { lockClippedViews } from './src/browser/lock-clipped-views';
import { createPreviewServices } from './src/create-preview-services';
import { createFakes } from './src/fakes/create-fakes';
import { createDevWrapper } from './src/panel/create-dev-wrapper';

if (Platform.OS === 'web') lockClippedViews();

const fakes = createFakes();

registerApp(createPreviewServices(fakes), createDevWrapper(fakes));
