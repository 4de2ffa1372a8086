export const extra = { apiUrl: globalThis.harness.server.url, hasMapsKey: true };

export default { expoConfig: { extra } };
