/** Gives the navigator's `onStateChange`. A phone needs none: its Back already works. */
export const useBackButton = () => undefined;
