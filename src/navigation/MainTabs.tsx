import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { GalleryScreen } from "../features/gallery/screens/GalleryScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { MySetupScreen } from "../features/setup/screens/MySetupScreen";
import { ToolsScreen } from "../features/timers/screens/ToolsScreen";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
    >
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen
        name="MySetup"
        component={MySetupScreen}
        initialParams={{ section: "surfaces" }}
      />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
