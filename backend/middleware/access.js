import { ApiError } from "../errors.js";
import { addressKey, spend } from "../services/limits.js";
import { authenticate } from "../services/sessions.js";

/** Sets `req.user` from the bearer token, and lets only these roles through. */
export const allowRoles = roles => async (req, _res, next) => {
	req.user = await authenticate(
		/^Bearer (.+)$/i.exec(req.headers.authorization ?? "")?.[1],
	);
	if (!roles.includes(req.user.role)) {
		throw new ApiError(403, "wrong_role", `Only for the role of ${roles.join(" or ")}.`);
	}
	next();
};

/** Counts the call against the signed-in user or, failing one, the caller's address. */
export const limitRate = name => async (req, _res, next) => {
	await spend(name, req.user?.id ?? addressKey(req.ip));
	next();
};
