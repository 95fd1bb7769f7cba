import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routeContext = require.context('../../app');

/** Kept apart from `registerApp`, so that Fast Refresh of a route does not rerun the entry. */
const RouterRoot = (): ReactElement => <ExpoRoot context={routeContext} />;

export default RouterRoot;
