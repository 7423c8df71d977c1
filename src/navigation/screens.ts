import { lazyScreen } from './lazyScreen';

export const FirstRun = lazyScreen(
  async () => (await import('../screens/account/FirstRunScreen')).FirstRunScreen,
);

export const LAZY_TABS = {
  Practice: lazyScreen(
    async () => (await import('../screens/practice/PracticeScreen')).PracticeScreen,
  ),
  Progress: lazyScreen(
    async () => (await import('../screens/practice/StudyProgressScreen')).StudyProgressScreen,
  ),
};

export const LAZY_SCREENS = {
  Quiz: lazyScreen(async () => (await import('../screens/practice/QuizScreen')).QuizScreen),
  Result: lazyScreen(
    async () => (await import('../screens/practice/QuizResultScreen')).QuizResultScreen,
  ),
  History: lazyScreen(
    async () => (await import('../screens/practice/HistoryScreen')).HistoryScreen,
  ),
  Calculator: lazyScreen(
    async () => (await import('../screens/lifts/CalculatorScreen')).CalculatorScreen,
  ),
  Plans: lazyScreen(async () => (await import('../screens/lifts/PlanListScreen')).PlanListScreen),
  Plan: lazyScreen(async () => (await import('../screens/lifts/PlanScreen')).PlanScreen),
  Wind: lazyScreen(async () => (await import('../screens/field/WindScreen')).WindScreen),
  Pad: lazyScreen(async () => (await import('../screens/field/PadScreen')).PadScreen),
  Ropes: lazyScreen(async () => (await import('../screens/field/RopeListScreen')).RopeListScreen),
  Rope: lazyScreen(async () => (await import('../screens/field/RopeScreen')).RopeScreen),
  Checklists: lazyScreen(
    async () => (await import('../screens/field/ChecklistHistoryScreen')).ChecklistHistoryScreen,
  ),
  Checklist: lazyScreen(
    async () => (await import('../screens/field/ChecklistScreen')).ChecklistScreen,
  ),
  Signals: lazyScreen(
    async () => (await import('../screens/reference/SignalGridScreen')).SignalGridScreen,
  ),
  Signal: lazyScreen(async () => (await import('../screens/reference/SignalScreen')).SignalScreen),
  Flashcards: lazyScreen(
    async () => (await import('../screens/reference/FlashcardsScreen')).FlashcardsScreen,
  ),
  Rigging: lazyScreen(
    async () => (await import('../screens/reference/RiggingScreen')).RiggingScreen,
  ),
  Settings: lazyScreen(
    async () => (await import('../screens/account/SettingsScreen')).SettingsScreen,
  ),
  Upgrade: lazyScreen(async () => (await import('../screens/account/UpgradeScreen')).UpgradeScreen),
};
