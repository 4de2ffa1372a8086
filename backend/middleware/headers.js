import helmet from "helmet";
import { settings } from "../config/settings.js";

// Tile addresses may spread over subdomains, written {s}.
const tileOrigin = () =>
	/^https?:\/\/[^/]+/.exec(settings.TILE_URL)[0].replace("{s}", "*");

const paymentOrigin = () =>
	new URL(settings.PAYMENT_PUBLIC_URL ?? settings.PAYMENT_URL).origin;

export const pageHeaders = () =>
	helmet({
		contentSecurityPolicy: {
			directives: {
				imgSrc: ["'self'", "data:", ...(settings.TILE_URL ? [tileOrigin()] : [])],
				// Checkout may pass through the pages of the customer's bank.
				frameSrc: ["'self'", "https:", paymentOrigin()],
				upgradeInsecureRequests: null,
			},
		},
	});

/** JSON needs few of a page's headers, and each byte counts on a weak signal. */
export const apiHeaders = (_req, res, next) => {
	res.setHeader("Cache-Control", "no-store");
	res.setHeader("X-Content-Type-Options", "nosniff");
	next();
};
