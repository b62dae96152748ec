import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import { useTheme } from "react-native-paper";

import { createNavigationTheme } from "../app/theme";
import { BinScheduleEditorScreen } from "../features/bins/screens/BinScheduleEditorScreen";
import {
  DESK_CLOCK_OPTIONS,
  DeskClockScreen,
} from "../features/deskClock/screens/DeskClockScreen";
import { CityPickerScreen } from "../features/gallery/screens/CityPickerScreen";
import { DesignDetailScreen } from "../features/gallery/screens/DesignDetailScreen";
import { RecordPickerScreen } from "../features/gallery/screens/RecordPickerScreen";
import { GoalEditorScreen } from "../features/goals/screens/GoalEditorScreen";
import { LicencesScreen } from "../features/settings/screens/LicencesScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { PomodoroEditorScreen } from "../features/timers/screens/PomodoroEditorScreen";
import { WallpaperScreen } from "../features/wallpaper/screens/WallpaperScreen";
import { linking } from "./linking";
import { MainTabs } from "./MainTabs";
import type { RootStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={Keyboard.dismiss}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.dark ? "light" : "dark",
        }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="DesignDetail"
          component={DesignDetailScreen}
          // iOS 26 swipes back from anywhere by default, which competes with the carousel and the slider.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="CityPicker" component={CityPickerScreen} />
        <Stack.Screen name="RecordPicker" component={RecordPickerScreen} />
        <Stack.Screen name="Wallpaper" component={WallpaperScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Stack.Screen
          name="BinScheduleEditor"
          component={BinScheduleEditorScreen}
        />
        <Stack.Screen name="PomodoroEditor" component={PomodoroEditorScreen} />
        <Stack.Screen
          name="DeskClock"
          component={DeskClockScreen}
          options={DESK_CLOCK_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
