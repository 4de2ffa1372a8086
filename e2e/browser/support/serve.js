// The backend for the app's tests, in a process of its own. It ends when its parent does.
import { registerOperator } from "../../../backend/commands.js";
import { startStack } from "../../../trial/stack.js";
import { cheapenHashes } from "../../support/cheapHashes.js";
import { freePort } from "../../support/processes.js";
import { OPERATOR } from "./operator.js";
import { shortcuts } from "./shortcuts.js";

cheapenHashes();

const stack = await startStack(
	{
		PORT: String(await freePort()),
		TRIAL_FLEET: "0",
		RATE_LIMIT_SCALE: "10000",
		LOG_LEVEL: "error",
		...JSON.parse(process.argv[2]),
	},
	{ mount: shortcuts },
);
await registerOperator(OPERATOR);
process.stdin.resume().on("end", () => stack.stop().then(() => process.exit()));
console.log(`listening on ${stack.url}`);
