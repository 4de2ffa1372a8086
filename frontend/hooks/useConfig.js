import { useGetConfigQuery } from "../store/config";

const NOT_LOADED = {};

/** The server's public settings. Each is undefined until they have loaded once. */
export const useConfig = () =>
	useGetConfigQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? NOT_LOADED;
