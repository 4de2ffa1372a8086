import { startTrial } from "../trial/index.js";
import { stopOnSignal } from "./stopOnSignal.js";

const OPEN_TO_ALL = "Anyone on this network can read the trial's accounts and texts.\n";

// ./.env is not read: it may name a live database, and a trial adds accounts to its own.
export const run = async ({ lan }) => {
	console.log("Starting the trial…");
	const trial = await stopOnSignal(startTrial(process.env, { lan }));
	const { env, problems } = trial;
	for (const problem of new Set(problems)) {
		console.warn(`A simulated provider did not start. ${problem}`);
	}
	console.log(`
Roadside is running. Open ${env.PUBLIC_URL}/

  App          ${env.PUBLIC_URL}/app/
  Back office  ${env.PUBLIC_URL}/office/
  Data         ${env.DATA_DIR}

${lan ? OPEN_TO_ALL : ""}No money is taken and no texts are sent. Ctrl-C stops it.`);
	return trial;
};
