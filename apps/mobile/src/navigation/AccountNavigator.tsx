import { useEventSocket } from '../api/events';
import { useProfiles } from '../api/profiles';
import type { Profile } from '../api/types';
import { AiConsentScreen, AiPrivacyScreen } from '../features/consent';
import {
  ParentPinGate,
  ParentPinScreen,
  ParentPinSetupScreen,
  RequiredPinSetupScreen,
  useParentLock,
} from '../features/parentPin';
import { PlansScreen, usePlanSync } from '../features/plans';
import { PracticeScreen } from '../features/practice';
import { ProfileFormScreen, ProfilePickerScreen } from '../features/profiles';
import { ReportScreen } from '../features/report';
import { SceneScreen } from '../features/scenes';
import { AboutScreen } from '../features/settings';
import { TutorScreen } from '../features/tutor';
import { TermEditorScreen, WordDetailScreen } from '../features/wordDetail';
import type { RootStackParamList } from '../routes';
import { ActiveProfileContext, isAdult, useActiveProfileId } from '../stores/activeProfile';
import { useWordSync } from '../stores/savedWords';
import { useTimeZoneSync } from '../stores/timeZone';
import { HomeTabs } from './HomeTabs';
import { LoadingScreen } from './LoadingScreen';
import { RootStack, Stack } from './RootStack';

function GuardedProfileForm() {
  return (
    <ParentPinGate reason="profileChange">
      <ProfileFormScreen />
    </ParentPinGate>
  );
}

function getInitialRouteName(
  activeProfile: Profile | null,
  profiles: Profile[] | undefined,
): keyof RootStackParamList {
  if (activeProfile) return 'Home';
  return profiles?.length === 0 ? 'ProfileForm' : 'ProfilePicker';
}

export function AccountNavigator() {
  const { data: profiles, isFetched } = useProfiles();
  const activeProfileId = useActiveProfileId();
  const lastProfile = profiles?.find(({ id }) => id === activeProfileId) ?? null;
  const { profile, isPinSetupRequired } = useParentLock(lastProfile, profiles);
  usePlanSync();
  useTimeZoneSync();
  useWordSync();
  useEventSocket();
  if (activeProfileId === undefined || (activeProfileId && !profiles && !isFetched)) {
    return <LoadingScreen />;
  }

  if (isPinSetupRequired) {
    return (
      <RootStack initialRouteName="RequiredPinSetup">
        <Stack.Screen name="RequiredPinSetup" component={RequiredPinSetupScreen} />
      </RootStack>
    );
  }
  return (
    <ActiveProfileContext value={profile}>
      {/* The key discards every screen of the previous profile. */}
      <RootStack key={profile?.id} initialRouteName={getInitialRouteName(profile, profiles)}>
        <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
        <Stack.Screen name="ProfileForm" component={GuardedProfileForm} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="AiConsent" component={AiConsentScreen} />
        <Stack.Screen name="AiPrivacy" component={AiPrivacyScreen} />
        <Stack.Screen name="ParentPin" component={ParentPinScreen} />
        <Stack.Screen name="ParentPinSetup" component={ParentPinSetupScreen} />
        {profile && (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="WordDetail" component={WordDetailScreen} />
            <Stack.Screen name="TermEditor" component={TermEditorScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
          </>
        )}
        {profile && isAdult(profile) && (
          <>
            <Stack.Screen name="Scene" component={SceneScreen} />
            <Stack.Screen name="Tutor" component={TutorScreen} />
          </>
        )}
      </RootStack>
    </ActiveProfileContext>
  );
}
