import { radius, themedStyles, TOUCH } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `variant`: "tile" in a header, "floating" over a map, "filled" for a main action, "bare". */
export const IconButton = ({ icon, label, variant = "tile", tone, style, ...rest }) => {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			shrinkTo={0.92}
			style={[styles.button, styles[variant], style]}
			{...rest}
		>
			<Icon name={icon} tone={variant === "filled" ? "onFill" : tone} />
		</Touchable>
	);
};

const useStyles = themedStyles(({ colors, shadow }) => ({
	button: {
		width: TOUCH,
		height: TOUCH,
		borderRadius: TOUCH / 2,
		alignItems: "center",
		justifyContent: "center",
	},
	tile: {
		borderRadius: radius.input,
		backgroundColor: colors.input,
		borderWidth: 1,
		borderColor: colors.border,
	},
	floating: {
		backgroundColor: colors.card,
		borderWidth: 1,
		borderColor: colors.border,
		boxShadow: shadow,
	},
	filled: { backgroundColor: colors.fill },
}));
