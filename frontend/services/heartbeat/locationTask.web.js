// A browser gives positions only to a page that is in sight.

export const defineLocationTask = () => {};

export const startLocationTask = async () => false;

export const stopLocationTask = async () => {};
