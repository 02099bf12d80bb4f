import { useEffect } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useRobot } from '@/state/hooks';

import { DanceFloor } from '../components/DanceFloor';

export function DanceScreen({ navigation, route }: ScreenProps<'Dance'>) {
  const robot = useRobot(route.params.robotId);
  const isAvailable = robot !== undefined && !robot.deleted;

  useEffect(() => {
    if (!isAvailable) {
      navigation.goBack();
    }
  }, [isAvailable, navigation]);

  function goBack() {
    // The second tap of a double tap arrives after the screen has left the stack.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return robot && <DanceFloor robot={robot} onBack={goBack} />;
}
