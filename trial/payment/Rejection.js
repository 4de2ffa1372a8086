/** A refusal under Hyperswitch's own status and error code. */
export class Rejection extends Error {
	constructor(status, code, message) {
		super(message);
		this.status = status;
		this.code = code;
	}
}
