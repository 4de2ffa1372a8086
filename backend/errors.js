/** A refusal that the caller is meant to read. `details` join the body, as `fields` does. */
export class ApiError extends Error {
	constructor(status, code, message, details = {}) {
		super(message);
		Object.assign(this, { status, code, details });
	}
}

export const unauthorised = () =>
	new ApiError(401, "unauthorised", "Sign in to continue.");

/** Also the answer for what belongs to someone else. */
export const notFound = thing =>
	new ApiError(404, "not_found", `No such ${thing} was found.`);

export const conflict = (code, message, details) =>
	new ApiError(409, code, message, details);

export const invalid = fields => {
	const message = Object.entries(fields).map(
		([field, problem]) => `${field}: ${problem}`,
	);
	return new ApiError(422, "invalid", message.join(" "), { fields });
};

export const wrongStatus = ({ status }) =>
	conflict(
		"wrong_status",
		`This is not possible: the request is ${status.replace("_", " ")}.`,
	);

export const providerUnavailable = () =>
	conflict(
		"provider_unavailable",
		"This provider is no longer available. Choose another.",
	);
