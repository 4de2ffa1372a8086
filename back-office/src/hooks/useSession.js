import { useSyncExternalStore } from "react";
import { readSession, watchSession } from "../services/session.js";

export const useSession = () => useSyncExternalStore(watchSession, readSession);
