import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import Banana from 'lucide-react-native/icons/banana';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Plus from 'lucide-react-native/icons/plus';
import Turtle from 'lucide-react-native/icons/turtle';
import Weight from 'lucide-react-native/icons/weight';
import { Path } from 'react-native-svg';

import { OutlineIcon } from '@/components/OutlineIcon';
import type { IconComponent } from '@/design-system';

import type { ExplanationId } from '../explanation';

function createPathIcon(pathData: string): IconComponent {
  return function PathIcon(props) {
    return (
      <OutlineIcon {...props}>
        <Path d={pathData} />
      </OutlineIcon>
    );
  };
}

const SeesawIcon = createPathIcon('M2 9l20 9M11 14l-4 7h8zM19 6a3.2 3.2 0 1 0 .01 0');
const StairsIcon = createPathIcon('M3 20v-5h6v-5h6V5h6v15z');
const GapIcon = createPathIcon('M1 13h6v9M23 13h-6v9M6 6h12M9 3L6 6l3 3M15 3l3 3-3 3');

export const EXPLANATION_ICONS: Record<ExplanationId, IconComponent> = {
  topHeavy: Weight,
  lopsided: SeesawIcon,
  legsTooWeak: BatteryLow,
  feetSlipping: Banana,
  stoppedByStep: StairsIcon,
  fellInGap: GapIcon,
  tooHeavyToLift: Weight,
  noLift: Plus,
  noLegs: Plus,
  goingBackwards: ArrowBigLeft,
  tooSlow: Turtle,
};
