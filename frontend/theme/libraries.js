import { DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { font } from "./fonts";

/** Our palette under Paper's names, so that none of its stock purple shows. */
export const paperTheme = ({ dark, colors, tones }) => {
	const stock = dark ? MD3DarkTheme : MD3LightTheme;
	const accents = ["Primary", "Secondary", "Tertiary"].flatMap(name => [
		[name.toLowerCase(), colors.fill],
		[`on${name}`, colors.onFill],
		[`${name.toLowerCase()}Container`, tones.blue.edge],
		[`on${name}Container`, colors.blue],
	]);
	const levels = Object.keys(stock.colors.elevation).map(level => [level, colors.card]);
	return {
		...stock,
		fonts: configureFonts({ config: font(400) }),
		colors: {
			...stock.colors,
			...Object.fromEntries(accents),
			background: colors.page,
			onBackground: colors.text,
			surface: colors.card,
			onSurface: colors.text,
			surfaceVariant: colors.well,
			onSurfaceVariant: colors.muted,
			inversePrimary: colors.blue,
			outline: colors.inputBorder,
			outlineVariant: colors.border,
			error: colors.red,
			backdrop: colors.scrim,
			elevation: Object.fromEntries(levels),
		},
	};
};

export const navigationTheme = ({ dark, colors }) => ({
	...DefaultTheme,
	dark,
	colors: {
		primary: colors.fill,
		background: colors.page,
		card: colors.card,
		text: colors.text,
		border: colors.border,
		notification: colors.red,
	},
});
