import type { RouteParams } from './routes';

// Types `useNavigation()` with this app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
