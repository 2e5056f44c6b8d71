import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarRoutes } from './calendar/screens';
import type { CatchRoutes } from './catches/screens';
import type { CookbookRoutes } from './cookbook/screens';
import type { GuideRoutes } from './guides/screens';
import type { MapRoutes } from './map/screens';
import type { RulerRoutes } from './ruler/screens';
import type { SettingsRoutes } from './settings/screens';
import type { SpotRoutes } from './spots/screens';
import type { WeatherRoutes } from './weather/screens';

export type TabRoutes = {
  Dashboard: undefined;
  /** Each new `show` object brings those spots into view, and selects one that is alone. */
  Map: { show: { ids: string[] } } | undefined;
  Calendar: undefined;
  Stats: undefined;
};

/** A route carries a record's id, never the record. */
export type MainRoutes = { Tabs: NavigatorScreenParams<TabRoutes> } & CalendarRoutes &
  CatchRoutes &
  CookbookRoutes &
  GuideRoutes &
  MapRoutes &
  RulerRoutes &
  SettingsRoutes &
  SpotRoutes &
  WeatherRoutes;

/** No name may be in `MainRoutes` too, or the app would open on that screen after onboarding. */
export type OnboardingRoutes = { Welcome: undefined; FirstCalibration: undefined };

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<MainRoutes>
>;
