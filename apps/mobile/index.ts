import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createExpoServices } from "./src/platform/createExpoServices";
import { scheduleBackgroundTask } from "./src/platform/push/expoBackgroundTask";
import { runBackgroundSync } from "./src/runBackgroundSync";

const services = createExpoServices();

scheduleBackgroundTask(() => runBackgroundSync(services)).catch(console.warn);
registerRootComponent(() => createElement(App, { services }));
