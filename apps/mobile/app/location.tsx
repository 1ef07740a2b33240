export { LocationScreen as default } from '../src/components/location/LocationScreen';
