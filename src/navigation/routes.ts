import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { Feature } from '../domain/access/locks';
import type { LiftFigures } from '../domain/lift/liftDraft';
import type { WindFigures } from '../domain/plans/planDraft';
import type { ReviewScope } from '../domain/sessions/results';
import type { PlanParams } from '../screens/lifts/PlanWorksheet';

export type TabRoutes = Record<'Home' | 'Practice' | 'Calculators' | 'Progress', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Quiz: { sessionId: string; review?: ReviewScope };
  Result: { sessionId: string };
  History: undefined;
  Calculator: LiftFigures | undefined;
  Plans: WindFigures | undefined;
  Plan: PlanParams;
  Wind: undefined;
  Pad: undefined;
  Inspections: undefined;
  Ropes: undefined;
  Rope: { id: string };
  Checklists: undefined;
  Checklist: { id: string };
  References: undefined;
  Signals: undefined;
  Signal: { id: string };
  Flashcards: undefined;
  Rigging: undefined;
  Settings: undefined;
  Upgrade: { feature?: Feature } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackRoutes {}
  }
}

export const addresses: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Practice: 'practice',
          Calculators: 'calculators',
          Progress: 'progress',
        },
      },
      Quiz: 'quiz/:sessionId',
      Result: 'results/:sessionId',
      History: 'results',
      Calculator: 'calculator',
      Plans: 'plans',
      Plan: 'plans/:id',
      Wind: 'wind',
      Pad: 'pad',
      Inspections: 'inspections',
      Ropes: 'ropes',
      Rope: 'ropes/:id',
      Checklists: 'checklists',
      Checklist: 'checklists/:id',
      References: 'references',
      Signals: 'signals',
      Signal: 'signals/:id',
      Flashcards: 'flashcards',
      Rigging: 'rigging',
      Settings: 'settings',
      Upgrade: 'upgrade',
    },
  },
};
