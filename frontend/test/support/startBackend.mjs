import { startBackend } from "../../../e2e/browser/support/backend.js";

export default async () => {
	globalThis.backend = await startBackend();
	process.env.BACKEND_URL = globalThis.backend.url;
};
