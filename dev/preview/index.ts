import '@expo/metro-runtime';

import { registerApp } from '@catkin/mobile/src/register-app';

import { createPreviewServices } from './src/create-preview-services';
import { createFakes } from './src/fakes/create-fakes';
import { createDevWrapper } from './src/panel/create-dev-wrapper';

const fakes = createFakes();

registerApp(createPreviewServices(fakes), createDevWrapper(fakes));
