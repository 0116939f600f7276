import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createExpoServices } from "./src/platform/createExpoServices";

const services = createExpoServices();

registerRootComponent(() => createElement(App, { services }));
