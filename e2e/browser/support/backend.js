import { fileURLToPath } from "node:url";
import { launch } from "../../support/processes.js";

const SERVE = fileURLToPath(new URL("serve.js", import.meta.url));

/** The real backend and its stand-ins on a free port, with throw-away data and `env` as settings. */
export const startBackend = async (env = {}) => {
	const server = launch(process.execPath, [SERVE, JSON.stringify(env)], {
		stdio: "pipe",
	});
	const url = await server.until(() => /listening on (\S+)/.exec(server.output())?.[1]);
	return {
		url,
		output: server.output,
		stop: () => {
			server.stdin.end();
			return server.exited;
		},
	};
};
