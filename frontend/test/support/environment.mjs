import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { OPERATOR } from "../../../e2e/browser/support/operator.js";
import * as client from "../../../e2e/support/client.js";
import { startFakeServer } from "./fakeServer.mjs";

/** Builds the harness outside jest's sandbox, where `fetch` and the timers are real. */
export default class extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		const url = process.env.BACKEND_URL;
		this.server = await startFakeServer(url);
		this.global.harness = {
			...client,
			server: this.server,
			scenes: client.createScenes({ url, operator: OPERATOR }),
		};
	}

	async teardown() {
		await this.server.stop();
		await super.teardown();
	}
}
