/**
 * An outside service gave no usable answer, so what it did is unknown. `retryable` says
 * whether the same call may work later without anyone changing a setting. The message is
 * safe to log: it never holds a key, an address or the text of a message.
 */
export class GatewayError extends Error {
	name = "GatewayError";

	constructor(message, { retryable }) {
		super(message);
		this.retryable = retryable;
	}
}
