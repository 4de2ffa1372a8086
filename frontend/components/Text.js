import { Text as PaperText } from "react-native-paper";
import { type, useTheme } from "../theme";

/** `variant` is a name in the type scale, and `tone` the name of any theme colour. */
export const Text = ({ variant = "body", tone = "text", center, style, ...rest }) => {
	const color = useTheme().colors[tone];
	return (
		<PaperText
			maxFontSizeMultiplier={2}
			style={[type[variant], { color }, center && { textAlign: "center" }, style]}
			{...rest}
		/>
	);
};
