import { startBackend } from "../../../e2e/browser/support/backend.js";

export default async () => {
	globalThis.backend = await startBackend({ SUPPORT_PHONE: "+12025550199" });
	process.env.BACKEND_URL = globalThis.backend.url;
};
