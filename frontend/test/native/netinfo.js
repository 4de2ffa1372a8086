const listeners = new Set();
let online = true;

const report = listener => listener({ isConnected: online, isInternetReachable: online });

export const setOnline = value => {
	online = value;
	listeners.forEach(report);
};

export default {
	configure: () => {},
	refresh: async () => listeners.forEach(report),
	addEventListener: listener => {
		listeners.add(listener);
		report(listener);
		return () => listeners.delete(listener);
	},
};

beforeEach(() => setOnline(true));
