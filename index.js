import "react-native-get-random-values";

import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createPhoneServices } from "./src/core/platform/phone/createPhoneServices";
import { registerRefillTask } from "./src/features/widgets/headless/registerRefillTask";

// Created on first render, because a headless launch needs none of them.
let services;

function Root() {
  services ??= createPhoneServices();
  return <App services={services} />;
}

registerRefillTask();
AppRegistry.registerComponent(appName, () => Root);
