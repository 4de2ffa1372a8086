import { Platform } from "react-native";
import { PinMap } from "../../components/map/PinMap";
import { HAS_MAPS_KEY } from "../../services/buildConfig";

/** Android's map crashes in a build that has no key for it. */
export const hasMap = () => Platform.OS !== "android" || HAS_MAPS_KEY;

/** `PinMap` for screens. It draws nothing where there is no map. */
export const PlaceMap = props => (hasMap() ? <PinMap {...props} /> : null);
