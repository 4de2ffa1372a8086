import { createContext } from "react";

/** True while the server cannot be reached. The app's root provides it. */
export const OfflineContext = createContext(false);
