export default () => globalThis.backend.stop();
