import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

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

const Tabs = createBottomTabNavigator<TabParamList>();

function LibraryTab() {
  return <LibraryScreen scenesContent={<SceneList />} />;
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
      <Tabs.Screen name="Lookup" component={LookupScreen} />
      {hasScenes && <Tabs.Screen name="SceneCapture" component={SceneCaptureScreen} />}
      <Tabs.Screen name="Library" component={LibraryTab} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
