import ipaddr from "ipaddr.js";
import { RateLimiterRes } from "rate-limiter-flexible";
import { settings } from "../config/settings.js";
import { ApiError } from "../errors.js";
import { RateLimit } from "../models/RateLimit.js";

// [calls, seconds], counted in the database across all nodes. An address gets far more than
// a person needs, since a carrier puts many phones behind one. A phone number gets more than
// one address can spend, so that a stranger cannot lock its owner out.
const LIMITS = {
	accountCallsByAddress: [600, 300],
	signInsByPhoneAndAddress: [10, 900],
	signInsByPhone: [100, 3600],
	codesByPhoneAndAddress: [5, 3600],
	codesByPhone: [15, 3600],
	codesByAddress: [300, 3600],
	searchesByUser: [120, 60],
	lookupsByUser: [240, 60],
	writesByUser: [300, 60],
	paymentsByUser: [60, 60],
	reportsByUser: [20, 3600],
};

const limiters = new Map();

const limiterOf = name => {
	if (!limiters.has(name)) {
		const [calls, seconds] = LIMITS[name];
		const allowed = Math.ceil(calls * settings.RATE_LIMIT_SCALE);
		limiters.set(name, new RateLimit(name, allowed, seconds));
	}
	return limiters.get(name);
};

/** Counts one call against a limit, and throws 429 past it. */
export const spend = async (name, key) => {
	try {
		await limiterOf(name).consume(key);
	} catch (refusal) {
		if (!(refusal instanceof RateLimiterRes)) throw refusal;
		const retryAfter = Math.ceil(refusal.msBeforeNext / 1000);
		const wait =
			retryAfter > 90 ? `${Math.ceil(retryAfter / 60)} minutes` : `${retryAfter} s`;
		throw new ApiError(429, "rate_limited", `Too many tries. Try again in ${wait}.`, {
			retryAfter,
		});
	}
};

export const forgive = (name, key) => limiterOf(name).delete(key);

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export const addressKey = ip => {
	if (!ipaddr.isValid(ip ?? "")) return "unknown";
	const address = ipaddr.process(ip);
	return address.kind() === "ipv4"
		? address.toString()
		: address.parts.slice(0, 4).join(":");
};
