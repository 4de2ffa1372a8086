// Installs and builds whatever is missing or out of date.
import { build } from "./setup/build.js";
import { install } from "./setup/install.js";

install();
await build();
