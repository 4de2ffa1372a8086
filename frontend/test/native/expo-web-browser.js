export const openBrowserAsync = jest.fn(async () => ({ type: "opened" }));
export const openAuthSessionAsync = jest.fn(async () => ({ type: "dismiss" }));
export const dismissBrowser = jest.fn(async () => ({ type: "dismiss" }));
export const dismissAuthSession = jest.fn();
