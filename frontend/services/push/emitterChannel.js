/**
 * The local `PushChannel`. It takes `notification` and `link` events from a test's
 * `emitter`, which needs only `on` and `off`, and otherwise behaves as the socket's does.
 */
export const createEmitterChannel = ({ emitter, deviceId, onLink }) => {
	const handlers = new Set();
	const relay = message => handlers.forEach(handler => handler(message));

	return {
		register: async () => {
			emitter.on("notification", relay);
			emitter.on("link", onLink);
			onLink(true);
			return `emitter:${deviceId}`;
		},
		onMessage: handler => {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},
		unregister: async () => {
			emitter.off("notification", relay);
			emitter.off("link", onLink);
		},
	};
};
