import { createProductionServices } from './src/create-production-services';
import { registerApp } from './src/register-app';

registerApp(createProductionServices());
