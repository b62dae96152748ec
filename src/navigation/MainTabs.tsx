import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { GalleryScreen } from "../features/gallery/screens/GalleryScreen";
import { MySetupScreen } from "../features/setup/screens/MySetupScreen";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
    >
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen
        name="MySetup"
        component={MySetupScreen}
        initialParams={{ section: "surfaces" }}
      />
    </Tabs.Navigator>
  );
}
