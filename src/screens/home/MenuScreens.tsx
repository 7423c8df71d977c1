import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { LinkCard } from '../../components/ui/LinkCard';
import { Disclaimer } from '../../components/ui/Notice';
import { isLocked, type Feature } from '../../domain/access/locks';
import { useEntitlement } from '../../store/entitlement';
import type { IconName } from '../../theme/icons';

type Tool = { icon: IconName; title: string; detail: string; feature?: Feature };

const TOOLS = {
  Calculator: {
    icon: 'chart',
    title: 'Load chart calculator',
    detail: 'Net capacity, percent and verdict',
  },
  Plans: {
    icon: 'plan',
    title: 'Lift plans',
    detail: 'Go or no-go, ready to share',
    feature: 'liftPlans',
  },
  Wind: {
    icon: 'wind',
    title: 'Wind derator',
    detail: 'Force, and when to stop',
    feature: 'windDerator',
  },
  Pad: {
    icon: 'pad',
    title: 'Outrigger pad',
    detail: 'Pressure and pad size',
    feature: 'padCalculator',
  },
  Signals: {
    icon: 'signals',
    title: 'Hand signals',
    detail: '12 standard signals, with flashcards',
  },
  Rigging: {
    icon: 'rigging',
    title: 'Rigging reference',
    detail: 'Slings, shackles and hitches',
  },
  Checklists: {
    icon: 'checklists',
    title: 'Pre-operation checklist',
    detail: 'The inspection for each shift',
    feature: 'checklists',
  },
  Ropes: {
    icon: 'rope',
    title: 'Wire rope inspections',
    detail: 'Pass, marginal or fail',
    feature: 'ropeInspections',
  },
} satisfies Record<string, Tool>;

type Props = { title: string; inTabs?: boolean; routes: (keyof typeof TOOLS)[] };

function Menu({ routes, ...screen }: Props) {
  const navigation = useNavigation();
  const { state } = useEntitlement().entitlement;
  return (
    <Screen {...screen}>
      {routes.map((route) => {
        const { feature, ...tool }: Tool = TOOLS[route];
        return (
          <LinkCard
            key={route}
            {...tool}
            locked={feature && isLocked(feature, state)}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
      <Disclaimer />
    </Screen>
  );
}

export const CalculatorsScreen = () => (
  <Menu title="Calculators" inTabs routes={['Calculator', 'Plans', 'Wind', 'Pad']} />
);

export const ReferencesScreen = () => <Menu title="References" routes={['Signals', 'Rigging']} />;

export const InspectionsScreen = () => <Menu title="Checklists" routes={['Checklists', 'Ropes']} />;
