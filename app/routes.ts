import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Guide } from '@/utils/guides';
import type { Recipe } from '@/utils/recipes';
import type { Catch, Plan, Spot } from '@/utils/records';
import type { CalendarDate } from '@/utils/time';

export type TabRoutes = {
  Dashboard: undefined;
  /** Each new `show` object selects that spot and brings it into view. */
  Map: { show: { id: string } } | undefined;
  Calendar: undefined;
  Stats: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Weather: undefined;
  Place: undefined;
  Water: undefined;
  /** A whole spot to edit, or the beginnings of a new one. */
  SpotForm: { start: Partial<Spot>; accuracyM?: number | null };
  SpotDetail: { id: string };
  PlanForm: { start: Plan | { date: CalendarDate } };
  CatchForm: { start: Partial<Catch> };
  CatchDetail: { id: string };
  Ruler: undefined;
  Calibration: undefined;
  Cookbook: undefined;
  Recipe: { recipe: Recipe };
  Guides: undefined;
  Guide: { guide: Guide };
  Settings: undefined;
};

/** No name may be in `MainRoutes` too, or the app would open on that screen after onboarding. */
export type OnboardingRoutes = { Welcome: undefined; FirstCalibration: undefined };

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<MainRoutes>
>;
