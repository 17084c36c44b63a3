import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PlatformId, Purpose} from '../types/identifiers';
import type {SessionRequest} from '../types/session';

export type TabParamList = {
  /** `sessionEnded` makes Home offer a check-in. */
  Home: {sessionEnded?: boolean} | undefined;
  Plan: undefined;
  Limits: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Platforms: undefined;
  /** `link` fills the search field. */
  PurposePicker: {platformId: PlatformId; link?: string};
  Session: SessionRequest;
  Profiles: undefined;
  /** Adds a profile when `profileId` is absent. */
  SignIn: {platformId: PlatformId; profileId?: string};
  LimitEditor: {platformId: PlatformId};
  RoutineEditor: {routineId?: string};
  DraftEditor: {draftId?: string};
  /** `date` (YYYY-MM-DD) and `note` prefill a new check-in. */
  CheckInEditor: {checkInId?: string; date?: string; note?: string};
  /** `feature` is the locked item that the user tapped. */
  Paywall: {feature?: Purpose | 'customRules' | 'customTheme'};
  BlockRules: undefined;
  RuleEditor: {platformId: PlatformId; ruleId?: string};
  Theme: undefined;
  Language: undefined;
  Backup: undefined;
  About: undefined;
  LegalDocument: {document: 'privacy' | 'terms'};
  Licenses: undefined;
  AppProtection: undefined;
  ProtectionDisclosure: undefined;
  AppPicker: undefined;
  AppLimitEditor: {packageName: string};
  Intercept: {packageName: string};
};

export type RouteProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
