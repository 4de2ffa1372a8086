import { decideOnProvider } from "../services/approvals.js";

export const decide =
	action =>
	({ user, params, input }) =>
		decideOnProvider(user, params.id, action, input.reason);
