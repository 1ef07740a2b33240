export { AllergensScreen as default } from '../src/components/allergens/AllergensScreen';
