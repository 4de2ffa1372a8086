/* global __dirname */
const { execFileSync } = require("node:child_process");
const path = require("node:path");

const project = path.join(__dirname, "..");
const output = path.resolve(project, "..", process.env.APP_DIR ?? "dist/app");

execFileSync(
	process.execPath,
	[require.resolve("expo/bin/cli"), "export", "--platform=web", `--output-dir=${output}`],
	{
		cwd: project,
		stdio: "inherit",
		env: {
			...process.env,
			WEB_BASE_PATH: "/app",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
		},
	},
);
