import Regular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import SemiBold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import Bold from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
import ExtraBold from "@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf";
import { useFonts } from "expo-font";

const FILES = {
	Inter400: Regular,
	Inter600: SemiBold,
	Inter700: Bold,
	Inter800: ExtraBold,
};

/** The style for Inter at 400, 600, 700 or 800. On a phone each weight is its own family. */
export const font = weight => ({ fontFamily: `Inter${weight}`, fontWeight: "normal" });

/** True once text can be drawn, in the system's font if ours failed to load. */
export const useFontsSettled = () => {
	const [loaded, error] = useFonts(FILES);
	return loaded || Boolean(error);
};
