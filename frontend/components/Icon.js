import { View } from "react-native";
import { useTheme } from "../theme";
import * as glyphs from "./glyphs";

/** Decoration: screen readers skip it. `tone` is the name of any theme colour. */
export const Icon = ({ name, size = 20, tone = "text", style }) => {
	const color = useTheme().colors[tone];
	// eslint-disable-next-line import/namespace
	const Glyph = glyphs[name];
	return (
		<View aria-hidden style={style}>
			<Glyph width={size} height={size} color={color} fill={color} />
		</View>
	);
};
