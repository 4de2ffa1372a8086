import { StyleSheet } from "react-native";
import { useColorScheme } from "./colorScheme";
import { day, night } from "./palettes";

/** `{ dark, colors, tones, shadow }` for the system's light or dark setting. */
export const useTheme = () => (useColorScheme() === "dark" ? night : day);

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export const themedStyles = describe => {
	const sheets = new Map(
		[day, night].map(theme => [theme, StyleSheet.create(describe(theme))]),
	);
	return function useStyles() {
		return sheets.get(useTheme());
	};
};
