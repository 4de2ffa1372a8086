export const preventAutoHideAsync = async () => true;
export const hide = jest.fn();
