// Rewrites .env.example from the declaration of the settings.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { envExample } from "./setup/envExample.js";
import { ROOT } from "./setup/shell.js";

writeFileSync(join(ROOT, ".env.example"), envExample());
