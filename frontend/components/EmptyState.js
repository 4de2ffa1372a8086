import { View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Button } from "./Button";
import { IconBox } from "./IconBox";
import { Text } from "./Text";

/** `action` is the props of its one button. */
export const EmptyState = ({ icon, tone, title, hint, action, children }) => {
	const styles = useStyles();
	return (
		<View style={styles.box}>
			<View style={styles.words}>
				<IconBox round icon={icon} tone={tone} size={64} />
				<Text center variant="row" style={styles.title}>
					{title}
				</Text>
				<Text center tone="muted">
					{hint}
				</Text>
			</View>
			{action && <Button {...action} />}
			{children}
		</View>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	box: {
		gap: space.gap,
		padding: space.section,
		borderRadius: radius.card,
		borderWidth: 1.5,
		borderStyle: "dashed",
		borderColor: colors.dashes,
	},
	words: { alignItems: "center", gap: space.tight, marginVertical: space.small },
	title: { marginTop: space.gap },
}));
