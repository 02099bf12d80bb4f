import type { InitialState } from '@react-navigation/native';

import type { AppRoute } from '@/navigation/routes';

function getPreviousRoute(route: AppRoute): AppRoute | undefined {
  switch (route.name) {
    case 'ProfilePicker':
      return undefined;
    case 'ProfileEditor':
    case 'ParentArea':
    case 'PrivacyNotice':
    case 'Showroom':
      return { name: 'ProfilePicker' };
    case 'CloudAccount':
    case 'CloudConsent':
    case 'CloudSignIn':
    case 'TvGuide':
      return { name: 'ParentArea' };
    case 'CloudRestore':
      return { name: 'ProfileEditor', params: {} };
    case 'Recorder':
      return { name: 'Builder', params: { robotId: route.params.robotId } };
    default: {
      const robotId = 'params' in route && 'robotId' in route.params && route.params.robotId;
      return robotId && route.name !== 'RobotDetail'
        ? { name: 'RobotDetail', params: { robotId } }
        : { name: 'Showroom', params: {} };
    }
  }
}

function listRoutesTo(route: AppRoute): AppRoute[] {
  const previousRoute = getPreviousRoute(route);
  return previousRoute ? [...listRoutesTo(previousRoute), route] : [route];
}

/** Returns the stack that results from navigating to `route`, so that Back works from it. */
export function createNavigationState(route: AppRoute): InitialState {
  return { routes: listRoutesTo(route) };
}
