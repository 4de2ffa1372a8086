import { useSelector } from "react-redux";

/** False while the app is in the background. */
export const useInFront = () => useSelector(state => state.api.config.focused);
