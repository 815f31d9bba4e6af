import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LibraryScreen } from '../features/library';
import { LookupScreen } from '../features/lookup';
import { ScanScreen } from '../features/scan';
import { SceneCaptureScreen, SceneList, usePhotoReconciliation } from '../features/scenes';
import { SettingsScreen } from '../features/settings';
import { useWordImageDownloads } from '../features/wordDetail';
import { useConversationSync } from '../features/tutor';
import type { TabParamList } from '../routes';
import { isAdult, useActiveProfile } from '../stores/activeProfile';
import { TabBar } from './TabBar';
import { TabBarScrim } from './TabBarScrim';

const Tabs = createBottomTabNavigator<TabParamList>();

function LibraryTab() {
  return <LibraryScreen scenesContent={<SceneList />} />;
}

function renderWithScrim({ children }: { children: ReactElement }) {
  return (
    <>
      {children}
      <TabBarScrim />
    </>
  );
}

export function HomeTabs() {
  const hasScenes = isAdult(useActiveProfile());
  useWordImageDownloads();
  usePhotoReconciliation();
  useConversationSync();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Lookup" component={LookupScreen} layout={renderWithScrim} />
      {hasScenes && <Tabs.Screen name="SceneCapture" component={SceneCaptureScreen} />}
      <Tabs.Screen name="Library" component={LibraryTab} layout={renderWithScrim} />
      <Tabs.Screen name="Settings" component={SettingsScreen} layout={renderWithScrim} />
    </Tabs.Navigator>
  );
}
