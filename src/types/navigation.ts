import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Area, DocumentType, PlanTab } from './api';
import type { DeepLink } from './links';

/** What a quick check hands to the plan form. A null `startMs` means now. */
export interface CheckedFlight {
  area: Area;
  maxHeightM: number;
  startMs: number | null;
  durationMs: number;
}

export type TabParamList = {
  Map: undefined;
  Plans: { tab: PlanTab } | undefined;
  Logbook: undefined;
  Queue: undefined;
  Live: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Search: undefined;
  /** `skipsRegistration` is for an action that needs no operator. `nextLink` opens afterwards. */
  SignIn: { skipsRegistration: boolean; nextLink?: DeepLink } | undefined;
  Settings: undefined;
  Rules: { droneId?: string };
  Registration: undefined;
  AccountDeletion: undefined;
  Document: { documentId: string };
  DocumentForm: { documentId?: string; keepsFile?: boolean; type?: DocumentType };
  DroneList: undefined;
  DroneForm: { droneId?: string };
  SavedSiteList: undefined;
  PilotList: undefined;
  PilotInvite: undefined;
  Pilot: { pilotId: string };
  PilotForm: { pilotId: string };
  PlanForm: { planId?: string; copyOfPlanId?: string; flight?: CheckedFlight };
  Plan: { planId: string };
  FlightPass: { planId: string };
  PlanReview: { planId: string };
  Messages: { planId: string };
  Notifications: undefined;
  Clearance: { planId: string };
  ClearanceReview: { planId: string };
  TemporaryZoneForm: undefined;
  FlightLog: { logId: string };
  FlightLogForm: { logId?: string; planId?: string };
  FeedList: undefined;
  OperatorList: undefined;
  OperatorReview: { operatorId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
