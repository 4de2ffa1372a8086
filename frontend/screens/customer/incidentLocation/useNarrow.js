import { useWindowDimensions } from "react-native";

const ROOMY = 340;

/** True on the smallest phones, and on any phone whose text is set large. */
export const useNarrow = () => {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < ROOMY;
};
