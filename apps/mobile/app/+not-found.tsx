import { Redirect } from 'expo-router';

/** A link to a path that this release does not have opens Today. */
export default function NotFoundRoute() {
  return <Redirect href="/" />;
}
