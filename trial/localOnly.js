import { isIP } from "node:net";

/** A foreign page can point its own name at this machine, but it cannot borrow these. */
export const isOurName = (hostname, publicUrl) =>
	hostname === "localhost" ||
	(publicUrl && hostname === new URL(publicUrl).hostname) ||
	isIP(hostname.replace(/^\[|\]$/g, "")) > 0;

/** Refuses calls that another site's page makes through the visitor's browser. */
export const localOnly = publicUrl => (request, response, next) => {
	const origin = request.get("origin");
	const sameOrigin = !origin || origin.endsWith(`//${request.get("host")}`);
	if (sameOrigin && isOurName(request.hostname ?? "", publicUrl)) return next();
	const message = "The trial answers only its own pages, at the address that it printed.";
	response.status(403).json({ error: { code: "forbidden", message } });
};
